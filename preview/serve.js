import { servePreview } from './server';

servePreview({ port: Number(process.env.PORT ?? 4173), fetchGas: fetch }).then(
  server => {
    const origin = `http://127.0.0.1:${server.address().port}`;
    console.log(
      `Sample data (needs no network): ${origin}/?sample\nLive data:                      ${origin}/`,
    );
  },
  error => {
    console.error(`${error.message}. Set PORT to use another port.`);
    process.exitCode = 1;
  },
);
