import './tools/registerSqlLoader';
import { planContent } from './testing/importFiles';
import { findRenewedItems } from '@/services/import/text/itemLinks';
(async () => {
  const show = async (n: string, c: string | Uint8Array) => {
    const t = Date.now();
    try {
      const p = await planContent(c);
      console.log(
        '##',
        n,
        Date.now() - t + 'ms',
        p.format,
        p.recordCount,
        p.totalMinor,
        'r',
        p.readingCount,
        JSON.stringify(p.skippedRows.slice(0, 3).map((s) => [s.rowNumber, s.reason])),
        p.ambiguities.map((a) => a.kind).join(),
        p.vehicles.map((v) => v.vehicle.name + v.vehicle.purchaseOdometer + v.vehicle.unit).join(),
        JSON.stringify(
          p.vehicles[0]?.records
            .slice(0, 2)
            .map((r) => [
              r.date,
              r.odometer,
              r.notes.slice(0, 40),
              r.vendor,
              r.category,
              r.itemKeys,
            ]),
        ),
      );
    } catch (e: any) {
      console.log('##', n, Date.now() - t + 'ms', e.message);
    }
  };
  await show(
    'mfm',
    'My Fuel Manager - COSTS\nDate;Total price;Currency;Finance category;Odometer;Note;Vehicle name\n3/14/2021;45.5;USD;Oil;12000;5w30;Golf\n3/15/2021;5.0;USD;Parking;12010;;Golf',
  );
  await show(
    'sprit',
    'Date;Odometer;Cost type;Total price;Currency;Note;Repetition\n14.03.2021;71060,00;Change oil;80,00;EUR;"";0\n14.04.2021;;Purchase price;8000,00;EUR;"";0\n14.05.2021;;Supervisory board;80,00;EUR;"";0\n14.06.2021;;Change tires;80,00;EUR;"";0',
  );
  await show(
    'indo',
    'id,tanggal,plat_nomor,jenis_servis,km_saat_servis,biaya,bengkel,keterangan\n1,2024-01-15,B 1,Ganti oli,15000,350000,Maju,x',
  );
  await show(
    'runningtotal',
    'Date,Miles,Service,Cost,Total\n1/15/2024,1000,Oil,10.00,10.00\n2/15/2024,2000,Wipers,20.00,30.00\n3/15/2024,3000,Bulb,5.00,35.00',
  );
  await show(
    'totalcost ex',
    'Date,Odometer (mi),Service Performed,Parts ($),Labor ($),Total ($),Shop Name\n1/15/2024,"1,000",Oil,10.00,5,16.00,Joe',
  );
  await show(
    'fuel mix',
    'Date,Odometer,Type,Gallons,Cost,Notes\n1/15/2024,1000,Gas,10,30.00,\n1/16/2024,1100,Maintenance,,50.00,Oil change',
  );
  await show(
    'fuel notes',
    'Date,Odometer,Description,Gallons,Price/Gal,Total,MPG\n1/15/2024,1000,Shell station,10,3.00,30.00,31',
  );
  await show('fuel nohead', 'Date,Odometer,Gas (gal),Cost,MPG\n1/15/2024,1000,10,30.00,31');
  await show('fuel de', 'Datum;km;Liter;Preis pro Liter;Betrag\n15.01.2024;1000;40,1;1,799;72,14');
  await show(
    'price+qty',
    'Date,Mileage,Part,Qty,Unit Price,Amount\n1/15/2024,1000,Spark plug,4,3.00,12.00',
  );
  await show('Total as shop', 'Date,Mileage,Work,Cost,Shop\n,1000,Oil,12.00,Total');
  await show('checkgrid', 'Date,Mileage,Oil,Air filter,Tires,Cost\n1/15/2024,1000,x,,,30');
  await show('1col', 'hello\nworld');
  await show('json', '{"a":[1,2,3],"b":"x"}');
  await show('html', '<html><body><table><tr><td>a,b</td></tr></table>');
  await show('wide', 'Date,Cost\n2024-01-15,1' + ','.repeat(15e6));
  await show('widehead', 'Date,Cost' + ',a'.repeat(2e6) + '\n2024-01-15,1');
  await show('bigcell', 'Date,Work,Cost\n2024-01-15,"' + 'oil and '.repeat(2e6) + '",1');
  await show('quotes', 'Date,Work\n' + '2024-01-15, "a\n'.repeat(5e4));
  await show('blank', 'Date,Work\n' + '\n'.repeat(19e6));
  await show(
    'rand',
    Uint8Array.from({ length: 3e6 }, () => Math.random() * 256),
  );
  await show(
    'cp1251',
    Uint8Array.from(
      [
        ...'Дата;Пробег;Описание;Стоимость\n15.01.2024;1000;Замена масла и фильтра в двигателе;3500',
      ].map((c) => {
        const n = c.charCodeAt(0);
        return n > 255 ? n - 0x350 : n;
      }),
    ),
  );
  for (const d of [
    'Oil & filter change, tire rotation, 27-point inspection',
    'Oil change - next due 65000',
    'Oil change (no filter)',
    'Changed oil no leaks',
    'Tire shop: alignment',
    'Tires rotated',
    'Brake job',
    'Wash and oil change',
    'Battery OK',
    'Inspektion mit Ölwechsel',
    'Power steering fluid',
    'Replace battery due to no start',
    '2 Reifen',
    'Reifen gewechselt',
    'Ölwechsel + Inspektion',
    'Oil change 5W-30',
    'Tire change',
    'Front brakes - cleaned and lubed',
    'Antifreeze top up',
    'Brake cylinder',
    'Oil cooler line',
    'Rotate/balance tires',
    'Mount & balance 4 tires',
  ])
    console.log(d, '→', findRenewedItems(d).join());
})();
