// Host APIs that Hermes, browsers and Node all provide. Other host APIs fail type checking here.

declare function setTimeout(callback: () => void, milliseconds: number): number;
declare function clearTimeout(handle: number | undefined): void;

/** Hermes has no `URL` of its own. Expo installs one at start-up. */
declare class URL {
  constructor(url: string);
  readonly href: string;
  readonly protocol: string;
  readonly hostname: string;
}

/** Expo installs this too, for UTF-8 only. */
declare class TextDecoder {
  constructor(label: 'utf-8', options: { fatal: boolean });
  decode(bytes: Uint8Array): string;
}
