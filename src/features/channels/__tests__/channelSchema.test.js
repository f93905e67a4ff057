import { channelSchema } from '../channelSchema';

function parseCommission(commissionPct) {
  return channelSchema.safeParse({ name: 'Expedia', commissionPct });
}

test.each([
  ['', '0'],
  ['17,5', '17.5'],
  ['100', '100'],
])('the commission %p is sent as %p', (text, expected) => {
  expect(parseCommission(text).data.commissionPct).toBe(expected);
});

test.each(['100.01', '-1', '1.005', 'ten'])('the commission %p is refused', (text) => {
  expect(parseCommission(text).success).toBe(false);
});
