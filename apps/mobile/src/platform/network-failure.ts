export type NetworkFailureCause = 'tls' | 'refused' | 'unknown_host' | 'timeout' | 'unreachable';

/** `nativeMessage` is the failed XMLHttpRequest's `responseText`, where React Native puts the system's error. */
export type NetworkFailureClassifier = (nativeMessage: string) => NetworkFailureCause;
