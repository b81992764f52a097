import { parse } from 'papaparse';

import { launchTestPhone } from '../support/testPhone';

async function exportCsv(...sessions) {
  const phone = await launchTestPhone();
  for (const session of sessions) await phone.recordSession(session);
  // Without an offset this is noon in the time zone of the test run.
  phone.clock.setNow('2027-01-08T12:00:00');
  await phone.model.exportCsv();
  const [csvDocument] = phone.documents.sharedDocuments;
  return { ...csvDocument, rows: parse(csvDocument.text, { header: true }).data };
}

test('the file is named after today', async () => {
  expect(await exportCsv()).toMatchObject({ name: 'ropebeat-sessions-2027-01-08.csv', mimeType: 'text/csv' });
});

test('an empty history exports a byte order mark and the header', async () => {
  expect((await exportCsv()).text).toMatch(/^\uFEFFdate,start_time,.*,session_id$/);
});

test('rows are oldest first', async () => {
  const { rows } = await exportCsv({ startedAt: '2027-01-07T08:00:00Z' }, { startedAt: '2026-06-01T08:00:00Z' });

  expect(rows.map(({ date }) => date)).toEqual(['2026-06-01', '2027-01-07']);
});

test('the start is in the local time of the session, with its offset as a number', async () => {
  const { rows } = await exportCsv({ startedAt: '2027-01-07T23:45:10-03:30' });

  expect(rows).toMatchObject([{ date: '2027-01-07', start_time: '23:45:10', utc_offset_hours: '-3.5' }]);
});

test('pace is rounded to one decimal', async () => {
  const { rows } = await exportCsv({ jumps: 400, activeSeconds: 170 });

  expect(rows).toMatchObject([{ jumps: '400', active_seconds: '170', average_jumps_per_minute: '141.2' }]);
});

test('a value that was not measured is an empty cell, not 0', async () => {
  const { rows } = await exportCsv({ activeKcal: null, avgHr: null });

  expect(rows).toMatchObject([{ active_kcal: '', average_heart_rate: '' }]);
});
