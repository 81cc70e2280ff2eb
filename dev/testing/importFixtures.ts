import { addDays } from '@/domain/calendarDate';

// Small files in each supported format, written for these tests. All values are invented.

export const SHEET_CSV = `Date,Mileage,Work,Cost,Shop,Notes
2025-03-14,"61,200",Oil change,$64.90,Corner Garage,0W-20
2025-09-22,"66,050",Front brake pads and rotors,$412.00,Corner Garage,
2026-10-30,"74,300",Oil and filter change,$71.25,Quick Lube,
2026-11-18,"74,900",Tire rotation,$25.00,Quick Lube,
`;

export const GERMAN_SHEET_CSV = `Datum;Km-Stand;Arbeiten;Werkstatt;Kosten (€);Bemerkung
14.03.2024;60.000;Ölwechsel;Autohaus Nord;189,90;
02.07.2025;74.000;Bremsbeläge vorne;Autohaus Nord;1.200,50;Scheiben auch
03.07.2025;74.010;TÜV;Prüfstelle;145,00;
`;

export const FUELIO_CSV = `"## Vehicle"
"Name","Description","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","VIN","Insurance","Plate","Make","Model","Year"
"Family Estate","","0","0","0","yyyy-MM-dd","","","XX-123","Skoda","Octavia","2017"
"## Log"
"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","l/100km (optional)","Notes (optional)"
"2026-12-20 08:10","98400.0","41.2","1","72.51","6.1",""
"2026-11-28 17:45","97710.0","39.875","1","69.38","5.9",""
"2025-02-03","81000.0","44.0","1","77.0","",""
"## CostCategories"
"CostTypeID","Name","priority","color"
"1","Service","0",""
"2","Maintenance","0",""
"5","Parking","0",""
"31","Insurance","0",""
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","flag","idR","read","RemindOdo","RemindDate","isTemplate","RepeatOdo","RepeatMonths","isIncome","UniqueId"
"Oil and air filter","2026-08-12 09:00","94000","1","5W-30

long life","189.5","0","0","1","0","2011-01-01","0","0","0","0","1"
"Front brake pads","2025-06-02 14:30","84500","2","","240.0","0","0","1","0","2011-01-01","0","0","0","0","2"
"New battery","2025-11-20 10:00","88200","2","","139.99","0","0","1","0","2011-01-01","0","0","0","0","3"
"Annual premium","2026-01-02 10:00","0","31","","610.0","0","0","1","0","2011-01-01","0","0","0","0","4"
"Airport","2026-07-01 06:00","0","5","","48.0","0","0","1","0","2011-01-01","0","0","0","0","5"
"Timing belt","2026-09-01 10:00","0","1","","0.0","0","0","0","120000","2028-09-01","0","0","0","0","6"
"Car share payout","2026-09-05 10:00","0","1","","30.0","0","0","1","0","2011-01-01","0","0","0","1","7"
"## FavStations"
"NameBrand","Latitude","Longitude"
"Ring road","0.0","0.0"
`;

export const DRIVVO_CSV = `##Refuelling
"Odometer (km)","Date","Fuel","Price / L","Total cost","Volume","Filled tank completely","Second fuel","Price / L","Total cost","Volume","Filled tank completely" 2,"Third fuel","Price / L","Total cost","Volume","Filled tank completely" 3,"Fuel efficiency","Gas station","Reason","Notes"
"31800","2026-05-02 07:30:00","Diesel","1.659","66.36","40","Yes","","0","0","0","No","","0","0","0","No","5,912 L/100km","","",""

##Expense
"Odometer (km)","Date","Total cost","Type of expense","Local expense","Reason","Notes"
"30900","2026-04-11 11:00:00","95","Inspection","Test station","","Passed"

##Service
"Odometer (km)","Date","Total cost","Type of service","Local service","Driver","Payment method","Notes","Title","Discount"
"30100","2026-03-09 10:15:00","58.335","Oil Change","Hill Motors","","Card","Ask about the belt","","0"
"30100","2026-03-09 10:15:00","21","Air Filter","Hill Motors","","Card","","","0"
"30100","2026-03-09 10:15:00","80","Labor Cost","Hill Motors","","Card","","","0"
"25000.0","2025-10-01 16:00:00","120","Battery","","","","","","0"
`;

export const DRIVVO_WEB_CSV = `
#Veículo

"Nome do veículo","Ativo","Tipo","Fabricante","Modelo","Placa","Ano",
"Carro %u010Cerveni","Sim","Carro","Fiat","Uno","","2015",

#Serviço

"Nome do veículo","Odômetro (km)","Data",  "Valor total",  "Tipo de serviço","Local do serviço","Motorista","Forma de pagamento","Observação","(System Date)"
"Carro %u010Cerveni","52000","18/09/2026 19:58",  "210.5",  "Troca de óleo, filtro","Oficina","","","Sint%u00E9tico","2026-09-18 22:58"

#Percurso

"Nome do veículo","Origem","Destino"
"Carro %u010Cerveni","Casa","Praia"
`;

export const FUELLY_SERVICES_CSV = `car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude
"Commuter","Mazda 3",42100.0,58.40,2026-02-17,2026-03-01 10:00:00,"","service","engine_oil,oil_filter","Synthetic",,
"Commuter","Mazda 3",41000.0,,2025-12-01,2025-12-01 10:00:00,"","service","tire_rotation","",,
"Commuter","Mazda 3",40500.0,35.00,2025-11-03,2025-11-03 10:00:00,"","expense","parking","",,
"Commuter","Mazda 3",38000.0,14500.00,2025-08-20,2025-11-03 10:00:00,"","bought","","",,
"Weekend","Mazda MX-5",12000.0,640.00,2026-04-25,2026-04-25 10:00:00,"","service","tires","",,
`;

export const FUELLY_FUEL_CSV = `car_name, model, km/l,  odometer, km, litres, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup
"Commuter","Mazda 3",15.2,43050.0,560,36.8,1.712,50,2026-03-20,2026-03-21 08:00:00,"","",0,0
"Commuter","Mazda 3",0,0.0,540,35.1,1.699,50,2026-03-02,2026-03-02 08:00:00,"","",0,0
`;

export const FUELLY_APP_CSV = `"Type","MPG","Date","Time","Vehicle","Odometer","Filled Up","Cost/Gallon","Gallons","Total Cost","Octane","Gas Brand","Location","Tags","Payment Type","Tire Pressure","Notes","Services"
"Gas","22.4","2026-06-08","6:40 PM","Pickup","88,410","Full","$3.259","18.020","$58.73","87","","","","","0.0","",""
"Service","0.0","2026-05-15","9:05 AM","Pickup","87,500","","$0.000","0.000","$1,140.35","87","","Valley Auto","","","0.0","Rear only","Shocks, Inspection"
`;

export const ACAR_CSV = `\ufeffMetadata
"Android Version","aCar Version","Date Format","Time Format"
"15","5.6.0","d/M/yyyy","HH:mm"

Vehicles
"Name","Type","Year","Make","Model","License Plate","Volume Unit","Distance Unit"
"Ute","CAR","2019","Toyota","Hilux","UTE-19","LITER","KILOMETER"

Fill-Up Records
"Vehicle","Date","Time","Odometer Reading","Distance Unit","Volume","Total Cost"
"Ute","9/6/2026","07:00","52,300","km","61.200","$118.06"

Event Records
"Vehicle","Date","Time","Odometer Reading","Distance Unit","Type","Sub Types","Total Cost","Payment","Place Name","Place City","Place City","Tags","Notes"
"Ute","1/2/2025","10:00","40,000","km","Purchased","","$31,000.00","","Dealer","","",""
"Ute","3/4/2026","10:00","50,100","km","Service","Brakes, Rear, Engine Oil","$1,020.00","","Bay Service","","","Squeal gone"
"Ute","5/4/2026","10:00","0","km","Expense","Insurance","-$120.00","","","","",""
"Ute","6/4/2026","10:00","0","km","Expense","Toll","$6.20","","","","",""

Trip Records
"Vehicle","Start Date","Start Odometer Reading"
"Ute","7/4/2026","50,300"
`;

export const LUBELOGGER_CSV = `Date,Description,Cost,Notes,Odometer,Tags,extrafield_Invoice
31.01.2026,Coolant flush,"1.234,50\u00a0€",,71000,cooling,A-17
15.06.2026,Wiper blades,"24,00\u00a0€",Front,76000,,
`;

export const ROAD_TRIP_CSV = `ROAD TRIP CSV ",."
Version,Language
1500,en

FUEL RECORDS
Odometer (mi),Trip Distance,Date,Fill Amount,Fill Units,Price per Unit,Total Price
42510,310,2026-4-4 8:15,9.8,Gal,3.259,31.94

MAINTENANCE RECORDS
Description,Date,Odometer (mi.),Cost,Note,Location,Type,Subtype,Payment,Categories,Reminder Interval,Reminder Distance,Flags,Currency Code,Currency Rate
Spark plugs,2026-3-21,42000,164.5,Iridium,Corner Garage,Service,Maintenance,,,,,0,,1
Alternator,2026-3-28 13:03,42200,380,,,Service,Repair,,,,,0,,1
Road tax,2026-7-31,,210,,,Expense,Tax,,,,,0,,1

VEHICLE
Name,Odometer,Units,Notes
Wagon,mi,MPG,

VALUATIONS
Type,Date,Odometer,Price,Notes,Flags
Purchase,2025-1-15,35000,9000,,0
`;

/** Raises the date order, currency and odometer questions, and has rows that are skipped. */
export const AMBIGUOUS_SHEET_CSV = `Vehicle,Date,Odometer,Description,Total
Work van,03/04/2026,120400,Oil change,$85.00
Work van,05/06/2026,1231000,New tires,$640.00
Work van,07/08/2026,126900,Headlight bulb,70 EUR
Work van,09/10/2026,129000,Parts returned,-$35.00
Work van,soon,,Timing belt,
Pool car,02/02/2026,48000,Brake pads,$210.00
`;

/** A sheet of 50 vehicles with `rowCount` distinct rows, for limits and timings. */
export function generateSheet(rowCount: number): string {
  const jobs = ['Oil change', 'Front brake pads', 'Wiper blades', 'Tire rotation', 'Air filter'];
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = addDays('2017-01-01', Math.floor((index * 3600) / rowCount));
    const cost = `${20 + (index % 400)}.${String(index % 100).padStart(2, '0')}`;
    const vehicle = `Truck ${(index % 50) + 1}`;
    const odometer = 10_000 + Math.floor((index * 200_000) / rowCount);
    return `${vehicle},${date},${odometer},${jobs[index % jobs.length]},${cost},Depot,"Order ${index}, paid"`;
  });
  return ['Vehicle,Date,Odometer,Work,Cost,Shop,Notes', ...rows].join('\n');
}
