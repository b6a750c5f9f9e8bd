import {
  buildProcedure,
  defineCheck,
  defineChoice,
  defineMeter,
  defineNode,
  defineOptionalText,
  defineReading,
  defineScan,
  defineSchedule,
  showIfOutOfLimit,
} from './builders';

const BUND_CHECK = defineCheck(
  'Is the bund dry?',
  'Do not drain it. Test the liquid and call the supervisor.',
);

export const ROUTINE_CHECKS = [
  buildProcedure(
    {
      code: 'PR-610',
      title: 'Water treatment',
      description: 'Daily tests of make-up water and effluent.',
      schedule: defineSchedule(['09:00'], [120, 240]),
    },
    [
      defineNode('WS-1', 'Softener outlet', [
        defineReading(
          'Test the hardness',
          'ppm',
          [null, 2],
          ['0.8', 0.15],
          'Start a regeneration and check the brine tank.',
        ),
      ]),
      defineNode('RO-1', 'Permeate', [
        defineReading('Read the conductivity', 'µS/cm', [null, 20], ['11.2', 0.9]),
        defineReading('Read the flow', 'm³/h', [null, null], ['9.4', 0.3]),
      ]),
      defineNode('EF-1', 'Outfall', [
        defineReading(
          'Measure the pH',
          null,
          [6, 9],
          ['7.4', 0.25],
          'Close the outfall valve and call the supervisor.',
        ),
        showIfOutOfLimit(defineScan('Take a sample and scan its bottle', 'SMP-0412')),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-415',
      title: 'Standby generator',
      description: 'Weekly test run, 30 minutes on load.',
      schedule: defineSchedule(['10:00'], [240, 480], [3]),
    },
    [
      defineNode('G-1', 'Engine', [
        defineCheck(
          'Did the engine start at the first attempt?',
          'Tell the supervisor that standby power is unreliable.',
        ),
        defineReading('Read the oil pressure', 'bar', [3, 6], ['4.4', 0.2], 'Stop the engine.'),
        defineReading('Read the frequency', 'Hz', [49.5, 50.5], ['50.0', 0.1]),
        defineMeter('Read the hour meter', 'h', '412.0', 0.08),
      ]),
      defineNode('BT-1', 'Battery', [
        defineReading('Read the float voltage', 'V', [26, 28], ['27.1', 0.15]),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-420',
      title: 'Switchgear inspection',
      description: 'Visual check with all doors closed. Do not operate any breaker.',
      schedule: defineSchedule(['11:00'], [180, 240], [1, 2, 3, 4, 5]),
    },
    [
      defineNode('TX-1', 'Transformer bay', [
        defineReading('Read the top oil temperature', '°C', [null, 85], ['58', 3]),
        defineChoice(
          'Check the colour of the silica gel',
          ['Orange', 'Partly green'],
          ['Green'],
          'Request new silica gel.',
        ),
      ]),
      defineNode('SG-1', 'Incomer', [
        defineReading('Read the line voltage', 'V', [380, 420], ['402', 3]),
        defineCheck(
          'Are all protection relays free of alarms?',
          'Do not reset the relay. Call the duty electrician.',
        ),
      ]),
      defineNode('UPS-1', 'UPS panel', [
        defineReading('Read the load', '%', [null, 80], ['46', 2]),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-505',
      title: 'Fire pump test',
      description: 'Weekly no-flow test. Tell the control room before you start.',
      schedule: defineSchedule(['09:00'], [120, 480], [7]),
    },
    [
      defineNode('FP-1', 'Fire pump', [
        defineCheck(
          'Did the pump start on pressure drop?',
          'Start it by hand and report the impairment at once.',
        ),
        defineReading('Read the discharge pressure', 'psi', [125, 165], ['146', 2]),
        defineScan('Scan the seal on the discharge valve', 'SEAL-2291'),
      ]),
      defineNode('FP-2', 'Jockey controller', [
        defineMeter('Read the start counter', 'starts', '5120', 4),
      ]),
      defineNode('TK-4', 'Tank gauge', [
        defineReading('Read the level', '%', [95, null], ['98', 0.5]),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-330',
      title: 'Refrigeration and vacuum',
      description: 'Chiller, cold store and process vacuum.',
      schedule: defineSchedule(['07:00', '19:00'], [60, 180]),
    },
    [
      defineNode('CH-1', 'Chiller panel', [
        defineReading('Read the glycol supply temperature', '°C', [-8, -2], ['-5.1', 0.5]),
      ]),
      defineNode('CR-1', 'Cold store door', [
        defineReading(
          'Read the room temperature',
          '°C',
          [null, -18],
          ['-21.2', 0.6],
          'Check that the door is shut and the coil is free of ice.',
        ),
      ]),
      defineNode('VP-21', 'Vacuum header', [
        defineReading(
          'Read the vacuum',
          'bar',
          [-0.9, -0.6],
          ['-0.78', 0.03],
          'Check the seal water flow.',
        ),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-705',
      title: 'Tank farm levels',
      description: 'Before and after each delivery.',
      schedule: null,
    },
    [
      defineNode('TK-1', 'Raw water gauge', [
        defineReading('Read the level', '%', [30, 95], ['74', 5]),
      ]),
      defineNode('TK-2', 'Caustic gauge', [
        defineReading('Read the level', '%', [20, 90], ['58', 6]),
        BUND_CHECK,
      ]),
      defineNode('TK-3', 'Diesel gauge', [
        defineReading('Read the level', '%', [50, null], ['81', 2], 'Order fuel today.'),
        BUND_CHECK,
        defineOptionalText('Enter the delivery note number', 'DN 20417'),
      ]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-810',
      title: 'Utility meters',
      description: 'Site totals for the energy report.',
      schedule: null,
    },
    [
      defineNode('EM-1', 'Electricity', [
        defineMeter('Read the import register', 'kWh', '8402150', 21500),
      ]),
      defineNode('WM-1', 'Town water', [defineMeter('Read the meter', 'm³', '193420', 310)]),
    ],
  ),
  buildProcedure(
    {
      code: 'PR-900',
      title: 'Eyewash station check',
      description: 'Flush for three minutes before any chemical handling.',
      schedule: null,
    },
    [
      defineNode('EW-1', 'Eyewash', [
        defineReading(
          'Read the water temperature',
          '°C',
          [16, 38],
          ['24', 1.5],
          'Adjust the mixing valve and flush again.',
        ),
        defineCheck('Is the access clear?', 'Clear the access before any chemical is handled.'),
      ]),
    ],
  ),
];
