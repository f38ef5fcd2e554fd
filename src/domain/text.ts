export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\d]/u.exec(word) ?? []);
  const [first = '', ...rest] = letters;
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `details` into one line, such as "Honda Civic · BRA2E19". */
export function joinDetails(details: readonly (string | null | undefined | false | 0)[]): string {
  return details.filter(Boolean).join(' · ');
}
