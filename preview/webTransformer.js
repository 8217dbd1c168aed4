const phoneTransformer = require(require('../metro.config').transformer.babelTransformerPath);

/** Metro inlines `Platform.select({native})` for every platform, which would give the web native-only styles. */
const dropNativeBranches = () => ({
  visitor: {
    Program: program =>
      program.traverse({
        ObjectProperty(property) {
          const call = property.parentPath.parentPath;
          if (
            property.node.key.name === 'native' &&
            call.isCallExpression() &&
            call.get('callee').matchesPattern('Platform.select')
          ) {
            property.remove();
          }
        },
      }),
  },
});

module.exports = {
  ...phoneTransformer,
  transform: file =>
    phoneTransformer.transform({ ...file, plugins: [dropNativeBranches, ...(file.plugins ?? [])] }),
};
