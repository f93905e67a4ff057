import { subMinutes } from 'date-fns';

export function getMinutesAgo(minuteCount) {
  return subMinutes(Date.now(), minuteCount).toISOString();
}

/** Returns a healthy FeedDetail. */
export function buildFeed(fields) {
  return {
    id: 'feed-1',
    unitId: 'unit-1',
    unitName: 'Unit A',
    channelId: 'channel-2',
    channelName: 'Booking.com',
    channelSite: 'booking_com',
    exportUrl: 'https://keyrack.example/ical/secret.ics',
    importHost: 'ical.booking.com',
    bookingsOnly: false,
    status: 'synced',
    errorCode: null,
    lastImportedAt: getMinutesAgo(1),
    lastExportedAt: getMinutesAgo(130),
    upcomingStayCount: 2,
    untouchedStayCount: 0,
    doubleBookingCount: 0,
    echoes: [],
    ...fields,
  };
}
