export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatPrice(priceCents: number): string {
  const dollars = `$${formatNumber(Math.floor(priceCents / 100))}`;
  const cents = priceCents % 100;
  return cents === 0 ? dollars : `${dollars}.${String(cents).padStart(2, '0')}`;
}

export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export function formatFullName({
  firstName,
  lastName,
}: {
  firstName: string;
  lastName: string;
}): string {
  return `${firstName} ${lastName}`.trim();
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map(word => Array.from(word)[0]?.toUpperCase() ?? '')
    .join('');
}

/**
 * Groups the digits of a North American E.164 number, and leaves others as they are.
 * libphonenumber-js would add 300 kB to the phone bundle. No number gives ''.
 */
export function formatPhoneNumber(
  phoneNumber: string | null | undefined,
): string {
  return (
    phoneNumber?.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 ($1) $2-$3') ?? ''
  );
}

/** Joins the parts that are present, as in "45 min · $60". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
