import * as z from 'zod';

import { FIELD_ERRORS } from '../forms';
import { parsePairingCode } from './pairing-code';
import { isSecureServerUrl, parseServerUrl } from './server-url';

export const joinFormSchema = z.object({
  code: z.string().transform(parsePairingCode).pipe(z.string(FIELD_ERRORS.pairingCode)),
});

/** An empty `url` becomes `null`, which means the default server. */
export function createServerFormSchema(
  allowsPlainHttp: boolean,
): z.ZodType<{ url: string | null }, { url: string }> {
  return z.object({
    url: z
      .string()
      .trim()
      .transform((text, context) => {
        if (text === '') {
          return null;
        }
        const url = parseServerUrl(text);
        if (url === null) {
          context.addIssue(FIELD_ERRORS.serverUrl);
        } else if (!isSecureServerUrl(url, allowsPlainHttp)) {
          context.addIssue(FIELD_ERRORS.serverInsecure);
        }
        return url;
      }),
  });
}
