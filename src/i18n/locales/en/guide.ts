export const guide = {
  oil: {
    when: 'Change the oil and its filter at this distance or age, whichever comes first. Go earlier if you mostly make short trips, tow, idle a lot or drive in dust.',
    why: 'Oil keeps the engine’s moving parts apart and carries away heat and soot. It breaks down even in a parked car, and old oil leaves sludge that can ruin the engine.',
    signs:
      'A falling level on the dipstick, or ticking after a cold start. If the red oil pressure light comes on, stop and switch the engine off.',
  },
  brakes: {
    when: 'Have the pads and discs measured by this distance, and replace them at the maker’s minimum thickness, both sides of an axle together. City traffic and hills shorten their life.',
    why: 'Thin pads overheat sooner, and once worn through they grind into the discs. That lengthens your stopping distance and turns a small job into a large one.',
    signs:
      'Squealing, grinding, pulling to one side or a pulsing pedal. If the pedal feels soft or sinks, have it checked before you drive on.',
  },
  electric_brakes: {
    when: 'Have the pads and discs measured and the calipers cleaned by this distance. The motor does most of the slowing, so the pads often last much longer.',
    why: 'Brakes that are rarely used rust and stick before they wear out, and you need them at full strength in an emergency stop.',
    signs:
      'Scraping that doesn’t stop after a few firm stops, rusty bands on the discs, or one wheel hotter than the others.',
  },
  tires: {
    when: 'Replace tires when the tread nears the wear bars, or when they reach this age. The last four digits of the DOT code on the sidewall are the week and year they were made.',
    why: 'Shallow tread can’t clear water, so wet grip fades well before the legal minimum. Rubber also hardens and cracks with age, however little you drive.',
    signs: 'Cracks, bulges, uneven wear, vibration at speed, or a tire that keeps losing pressure.',
  },
  battery: {
    when: 'Have the 12-volt battery tested every year from its third year, and replace it when it tests weak. Heat, short trips and long spells parked shorten its life.',
    why: 'A battery loses capacity slowly and then fails all at once, often on the first cold morning. Replacing it in time costs less than a breakdown call.',
    signs:
      'Slow cranking, lights that dim as you start, start-stop no longer working, or white crust on the terminals.',
  },
  electric_battery: {
    when: 'This is the small 12-volt battery, not the drive battery. Have it tested every year from its third year, and replace it when it tests weak.',
    why: 'It powers the locks and the computers that switch the drive battery on. When it is flat, the car won’t start even on a full charge.',
    signs: 'A 12-volt warning, unrelated error messages at start-up, or locks that respond slowly.',
  },
  suspension: {
    when: 'Have the shock absorbers, springs, bushings and joints inspected by this distance, and replace what is worn. Rough roads and heavy loads bring that forward.',
    why: 'The suspension keeps the tires pressed to the road. It fades too gradually to notice, while braking distances grow and tires wear unevenly.',
    signs: 'Knocking over bumps, bouncing after a dip, vague steering, or oil on a shock absorber.',
  },
  air_filter: {
    when: 'Replace the engine’s air filter at this distance or age, and sooner if you drive on dusty roads. The cabin filter is a separate part.',
    why: 'It keeps grit out of the engine. A clogged filter costs power, and a torn one lets in dust that wears the cylinders.',
    signs: 'Sluggish acceleration, or pleats that are dark, damp or full of leaves.',
  },
  electric_air_filter: {
    when: 'An electric car has no engine air filter, so use this item for the cabin filter. Replace it at this distance or age, and sooner in dusty or polluted air.',
    why: 'It keeps dust and pollen out of the cabin. When it clogs, the fan works harder and the windows take longer to clear.',
    signs: 'Weak airflow, a musty smell, or windows that fog easily.',
  },
  coolant: {
    when: 'Replace the coolant at this age, with the type that your manual names. Check the level now and then, and only open the cap when the system is cold.',
    why: 'Coolant carries heat away, resists freezing and protects against corrosion. Its additives run out with time, and corrosion then attacks the pump and radiator.',
    signs:
      'A falling level, a sweet smell, or rusty fluid. If the temperature warning comes on, stop and let the car cool.',
  },
  spark_plugs: {
    when: 'Replace the plugs as a set at this distance. Iridium and platinum plugs often last longer and nickel ones less, so check which type you have.',
    why: 'The gap widens as a plug wears, until it misfires. That wastes fuel, strains the ignition coils and can overheat the catalytic converter.',
    signs:
      'Rough idling, hesitation, or hard starting. A flashing engine light usually means a misfire: ease off and have it checked right away.',
  },
  glow_plugs: {
    when: 'A diesel has no spark plugs, so use this item for its glow plugs. They rarely have a fixed interval: have them tested by this distance, and replace those that fail.',
    why: 'Glow plugs warm the combustion chambers for a cold start. Many engines also need them to burn the particulate filter clean.',
    signs:
      'Hard starting in the cold, white smoke and rough running for the first minute, or a glow plug light that stays on.',
  },
} as const;
