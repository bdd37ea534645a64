// What people type or paste to say where their server is.
import { z } from 'zod';

const ADDRESS = /^(https?:\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]|$)/i;

/** The origin of a host name or of any link to the server. HTTPS unless it says otherwise. */
export function originOf(text: string): string | null {
  const [, scheme = 'https://', host, port = ''] = ADDRESS.exec(text.trim()) ?? [];
  return host ? `${scheme}${host}${port}`.toLowerCase() : null;
}

/** The in-app part of an invite, setup or reset link. */
export const entryPathOf = (text: string) =>
  /\/(?:invite|setup|reset)\?(?:token|code)=[\w.%-]+/.exec(text)?.[0] ?? null;

export const serverForm = z.object({
  address: z.string().refine(originOf, 'Enter an address such as fleet.example.com'),
});

export const pastedLinkForm = z.object({
  address: z
    .string()
    .refine(
      (text) => originOf(text) && entryPathOf(text),
      'Paste the whole link that you were sent',
    ),
});
