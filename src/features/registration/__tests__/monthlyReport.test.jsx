import { screen } from '@testing-library/react-native';

import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { FacilityReportCard } from '../components/FacilityReportCard';
import { ReportFormScreen } from '../screens/ReportFormScreen';

const SENT_FIGURES = {
  facilityId: 4711,
  operatingStatus: 11,
  extraBedCount: 2,
  soldNightCount: 15,
  openDayCount: 31,
};
const OUTDATED_REPORT = {
  ...SENT_FIGURES,
  sentAt: '2027-06-02T10:00:00Z',
  counted: { soldNightCount: 12, openDayCount: 31 },
  correction: { ...SENT_FIGURES, soldNightCount: 12 },
};

test('an outdated report shows the figure that has changed', async () => {
  await renderScreen(() => <FacilityReportCard overview={{}} report={OUTDATED_REPORT} />);

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  expect(screen.getByText(/^Now /)).toHaveTextContent('Now 12');
});

test('a correction sends the new figures with those that were counted', async () => {
  apiMock.onPut('/registration/monthly-report').reply(createPendingReply);
  const route = { params: { month: '2027-05-01', report: OUTDATED_REPORT } };
  await renderScreen((props) => <ReportFormScreen {...props} route={route} />);

  await pressControl('button', 'Send to eTurizem');

  const { correction, counted } = OUTDATED_REPORT;
  expect(listRequestBodies('put', '/registration/monthly-report')).toEqual([
    { propertyId: 'property-1', month: '2027-05-01', ...correction, counted },
  ]);
});
