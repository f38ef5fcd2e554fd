import { z } from 'zod';

import { NAMESPACES, i18n } from './i18n';

const codedErrorSchema = z.object({ code: z.string() });

/** Returns the user's text for an error: `errors.<code>` from whichever namespace defines it. */
export function translateError(error: unknown): string {
  const key = `errors.${codedErrorSchema.safeParse(error).data?.code}`;
  const message: string | undefined = NAMESPACES.map((namespace) =>
    i18n.getResource(i18n.language, namespace, key),
  ).find(Boolean);
  return message ?? i18n.t('errors.unknown');
}
