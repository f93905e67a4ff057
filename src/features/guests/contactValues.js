/** Returns the reservation form's values for a person of the guest directory. */
export function getMainGuestValues(contact) {
  return {
    contactId: contact.id,
    mainGuestName: contact.name,
    guestCountry: contact.country,
    phone: contact.phone,
    email: contact.email,
  };
}
