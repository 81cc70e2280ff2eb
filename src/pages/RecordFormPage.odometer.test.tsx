import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findVehicleSummary } from '@/db/vehicles/vehicleQueries';
import type { Vehicle } from '@/domain/model';

import { seedReading, seedVehicle } from '../../dev/testing/builders';
import { fillField, pressControl } from '../../dev/testing/controls';
import { fillTotal, listSavedRecords } from '../../dev/testing/recordForm';
import { startTestApp, type TestApp } from '../../dev/testing/testApp';

let app: TestApp;
let vehicle: Vehicle;

beforeEach(async () => {
  app = await startTestApp();
  vehicle = await seedVehicle(app.database, {
    purchaseDate: '2026-09-23',
    purchaseOdometer: 240_000,
    unit: 'km',
  });
  await seedReading(app.database, vehicle.id, 241_000, '2027-01-01');
  await app.render(`/records/new?vehicleId=${vehicle.id}`);
});

const listRecords = () => listSavedRecords(app.database, vehicle.id);

describe('the prefilled odometer', () => {
  it('is the current one, with its age', async () => {
    expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('241,000');
    expect(screen.getByText('As of 10 days ago')).toBeOnTheScreen();
  });

  it('clears when the date is moved back, and is then saved as unknown', async () => {
    await fillField('Date', '11122026');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ date: '2026-11-12', odometer: null }]);
  });

  it('stays once it was typed', async () => {
    await fillField('Odometer', '240 500');
    await fillField('Date', '11/12/2026');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ odometer: 240_500 }]);
  });

  it('can be replaced by an estimate for a past date', async () => {
    await fillField('Date', '10/18/2026');
    await pressControl(/Use estimate: 240,250\skm/);

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('240,250');
  });
});

describe('the date', () => {
  it("is taken from the platform's calendar as the local day", async () => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    await pressControl('Pick from the calendar: Date');
    const { onValueChange } =
      Platform.OS === 'android'
        ? openDialog.mock.calls[0]![0]
        : screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => onValueChange({}, new Date(2026, 10, 12, 23, 30)));

    const hidden = { includeHiddenElements: true };
    expect(screen.getByDisplayValue('11/12/2026', hidden)).toBeOnTheScreen();
    expect(screen.getByLabelText('Odometer', hidden)).toHaveDisplayValue('');
  });

  it('cannot be in the future', async () => {
    await fillField('Date', '01/12/2027');
    await pressControl('Save record');

    expect(screen.getByRole('alert')).toHaveTextContent('This date is in the future');
    expect(await listRecords()).toEqual([]);
  });
});

describe('odometer warnings', () => {
  it.each([
    [
      '01/11/2027',
      '240900',
      'Lower than an earlier reading',
      /already showed 241,000\skm on Jan 1/,
    ],
    ['11/12/2026', '242000', 'Higher than a later reading', /only showed 241,000\skm on Jan 1/],
    ['01/11/2027', '2410000', 'That is a big jump', /2,169,000\skm more/],
  ])('on %s, %s can be confirmed past "%s"', async (date, odometer, title, message) => {
    await fillField('Date', date);
    await fillField('Odometer', odometer);
    await pressControl('Save record');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listRecords()).toEqual([]);

    await pressControl('Save anyway');
    expect(await listRecords()).toMatchObject([{ odometer: Number(odometer) }]);
  });

  it('lets the value be corrected instead', async () => {
    await fillField('Odometer', '2415000');
    await pressControl('Save record');
    await pressControl('Correct it');
    await fillField('Odometer', '241500');
    await pressControl('Save record');

    expect(await listRecords()).toMatchObject([{ odometer: 241_500 }]);
  });
});

describe('a receipt from before the purchase', () => {
  beforeEach(async () => {
    await fillField('Date', '03/01/2026');
    await fillField('Vendor', 'Riverside Motors');
    await fillTotal('500');
  });

  const readSpend = async () =>
    (await app.database.read((executor) => findVehicleSummary(executor, vehicle.id)))
      ?.totalSpendMinor;

  it.each([
    [/^Previous owner/, 0],
    [/^I did/, 50_000],
  ])('asks who paid, and after %s the spend is %i', async (answer, expectedSpend) => {
    await pressControl('Save record');
    await pressControl(answer);

    expect(await listRecords()).toHaveLength(1);
    expect(await readSpend()).toBe(expectedSpend);
  });

  it('passes its date, vendor and payer to the next receipt', async () => {
    await pressControl('Save and add another');
    await pressControl(/^Previous owner/);
    await fillTotal('80');
    await pressControl('Save record');

    const shared = { date: '2026-03-01', vendor: 'Riverside Motors', isPaidByPreviousOwner: true };
    expect(await listRecords()).toMatchObject([shared, shared]);
  });

  it('does not pass the previous owner to a receipt from after the purchase', async () => {
    await pressControl('Save and add another');
    await pressControl(/^Previous owner/);
    await fillField('Date', '12/01/2026');
    await fillTotal('200');
    await pressControl('Save record');

    expect(await readSpend()).toBe(20_000);
  });

  it('cannot be followed by an untouched form being saved', async () => {
    await pressControl('Save and add another');
    await pressControl(/^I did/);
    await pressControl('Save and add another');
    await pressControl('Done');

    expect(await listRecords()).toHaveLength(1);
  });
});
