// @xterm/headless reads these two fields when it loads, and React Native leaves both undefined.
declare const navigator: { userAgent?: string; platform?: string };

navigator.userAgent ??= 'ReactNative';
navigator.platform ??= 'ReactNative';

export {};
