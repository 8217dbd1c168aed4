// Every test runs far from the UK, so that any use of the device's zone shows.
module.exports = () => {
  process.env.TZ = 'Pacific/Chatham';
};
