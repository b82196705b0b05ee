/** On a phone NetInfo receives every change of network itself, so there is nothing to add. */
export function addNetworkListener(_listener: () => void): void {}
