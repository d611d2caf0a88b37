module.exports = {
  commands: require('@callstack/repack/commands'),
  project: { ios: { automaticPodsInstallation: true } },
};
