const NAME_PATTERNS_BY_SITE = {
  airbnb: /airbnb/i,
  bookingCom: /^booking(\.com)?\b/i,
  vrbo: /vrbo|abritel|fewo|homeaway/i,
  expedia: /expedia/i,
};

/** Returns the key of the instructions for a channel, whose name the owner chooses freely. */
export function getSite(channelName) {
  const sites = Object.keys(NAME_PATTERNS_BY_SITE);
  return sites.find((site) => NAME_PATTERNS_BY_SITE[site].test(channelName)) ?? 'other';
}

export function hasBookingsOnlyOption(channelName) {
  return getSite(channelName) === 'bookingCom';
}
