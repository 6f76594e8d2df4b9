// Host APIs that Hermes, browsers and Node all provide. Other host APIs fail type checking here.

declare function setTimeout(callback: () => void, milliseconds: number): number;
declare function clearTimeout(handle: number | undefined): void;
