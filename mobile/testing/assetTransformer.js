module.exports = {
  process: (_source, file) => ({
    code: `module.exports = ${JSON.stringify({ uri: `file://${file}` })};`,
  }),
};
