// Only a browser's play() gives a promise that can be rejected; see the web twin.
export {};
