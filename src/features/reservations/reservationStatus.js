export const SOLD_STATUSES = ['confirmed', 'checked_in', 'checked_out'];

/** A stay that is still ahead or under way. */
export function isActive({ status }) {
  return status === 'confirmed' || status === 'checked_in';
}

/** A stay that takes place or took place, unlike a cancellation or a no-show. */
export function isSold({ status }) {
  return SOLD_STATUSES.includes(status);
}
