// @xterm/headless reads these two fields when it loads, and React Native leaves both undefined.
const globalScope = globalThis as { navigator?: { userAgent?: string; platform?: string } };

globalScope.navigator ??= {};
globalScope.navigator.userAgent ??= 'ReactNative';
globalScope.navigator.platform ??= 'ReactNative';

export {};
