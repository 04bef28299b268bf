/** Replaces `mdi.mdiHome` with its path, because Metro would bundle all 7,000 icons. */
function inlineIconPaths({ types }) {
  return {
    visitor: {
      ImportDeclaration(declaration) {
        if (declaration.node.source.value !== '@mdi/js') return;
        const [{ local }] = declaration.node.specifiers;
        for (const { parentPath: use } of declaration.scope.getBinding(local.name).referencePaths)
          use.replaceWith(types.stringLiteral(require('@mdi/js')[use.node.property.name]));
        declaration.remove();
      },
    },
  };
}

module.exports = (api) => {
  const isLibrary = api.caller((caller) => caller?.isNodeModule === true);
  // These run when first used. OfferHost mounts just after Home paints, and brings the whole sheet with it.
  const lazyImports = (imported) => isLibrary || /\/(SignIn|OfferHost)$/.test(imported);
  return {
    presets: [['babel-preset-expo', { web: { lazyImports } }]],
    plugins: [inlineIconPaths],
    // Bundles only the Paper components that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
