export const TAX_CURRENCY = 'EUR';

// The lists are in display order.
export const TAX_CATEGORIES_BY_SHARE = {
  full: [0],
  half: [11, 12, 14],
  exempt: [1, 2, 3, 4, 5, 6, 8, 9, 10, 16, 17, 18, 19],
  firstMonth: [7],
  partial: [15],
};

export const OPERATING_STATUSES = [11, 12, 54, 51, 50, 62, 61];

export const REPORT_FIGURES = ['soldNightCount', 'openDayCount', 'extraBedCount'];

export const DOCUMENT_KINDS = [
  'driving_licence',
  'border_pass',
  'treaty_travel_document',
  'firearms_licence',
  'administrative_document',
  'child_without_document',
];
