import {
  buildProcedure,
  defineCheck,
  defineChoice,
  defineMeter,
  defineNode,
  defineOptionalText,
  defineQuestion,
  defineReading,
  defineScan,
  defineSchedule,
  showIfAnswer,
  showIfOutOfLimit,
} from './builders';

const SUCTION_INSTRUCTIONS =
  'Check that the bypass valve is closed. If the pressure stays out of range, call the control room.';
const GUARD_CHECK = defineCheck(
  'Is the coupling guard in place and secure?',
  'Keep clear of the shaft and ask the control room to stop the pump.',
);
const SEAL_CHECK = defineChoice(
  'Check the mechanical seal',
  ['Dry', 'Weeping'],
  ['Dripping', 'Spraying'],
  'Place a drip tray and raise a work order request.',
);
const MOTOR_TASKS = [
  defineReading(
    'Read the motor current',
    'A',
    [null, 68],
    ['57.2', 1.4],
    'Ask the control room to reduce the flow.',
  ),
  defineReading(
    'Measure the drive-end bearing temperature',
    '°C',
    [null, 80],
    ['61.5', 1.2],
    'Check the lubrication. Above 90 °C, change over to the other pump.',
  ),
  defineReading(
    'Measure the vibration',
    'mm/s',
    [null, 4.5],
    ['2.3', 0.2],
    'Measure again on the bearing housing, then raise a work order request.',
  ),
  defineChoice(
    'Check the oil level',
    ['Normal'],
    ['Low', 'Milky'],
    'Top up with ISO VG 46. Milky oil must be changed.',
  ),
];
const TOWER_CELL_TASKS = [
  defineQuestion('Is the fan running?'),
  showIfAnswer(
    'true',
    defineReading(
      'Measure the gearbox vibration',
      'mm/s',
      [null, 7.1],
      ['3.8', 0.4],
      'Stop the fan and inspect the blades.',
    ),
  ),
];

// The windows of the pump round and the boiler log each cover the whole day and are 4 hours
// apart, so at any time one of the two is due and the other is overdue.
export const PUMP_ROUND = buildProcedure(
  {
    code: 'PR-101',
    title: 'Pump round',
    description: 'Feed and transfer pumps, once a shift.',
    schedule: defineSchedule(['06:00', '14:00', '22:00'], [240, 240]),
  },
  [
    defineNode('P-11', 'P-11 inlet', [
      defineReading(
        'Read the suction pressure',
        'psi',
        [10, 50],
        ['38.0', 1.6],
        SUCTION_INSTRUCTIONS,
      ),
      defineReading(
        'Read the strainer differential pressure',
        'psi',
        [null, 5],
        ['2.1', 0.3],
        'Change over to the clean basket.',
      ),
      showIfOutOfLimit(defineQuestion('Did you change over the strainer?')),
      defineReading('Read the feed water temperature', '°C', [60, 95], ['82', 2]),
      GUARD_CHECK,
      SEAL_CHECK,
      defineMeter('Read the hour meter', 'h', '18240', 23),
    ]),
    defineNode('P-11', 'P-11 motor', MOTOR_TASKS, 'M-11'),
    defineNode('P-12', 'P-12 inlet', [
      defineReading(
        'Read the suction pressure',
        'psi',
        [10, 50],
        ['44.5', 1.3],
        SUCTION_INSTRUCTIONS,
      ),
      GUARD_CHECK,
      SEAL_CHECK,
      defineScan('Scan the tag of the bypass valve', 'VLV-7'),
      defineOptionalText('Describe any unusual noise or smell', 'Nothing unusual.'),
    ]),
    defineNode('P-12', 'P-12 motor', MOTOR_TASKS, 'M-12'),
    defineNode('P-13', 'P-13 discharge', [
      defineQuestion('Is the pump running?'),
      showIfAnswer(
        'true',
        defineReading(
          'Read the discharge pressure',
          'psi',
          [55, 90],
          ['72', 3],
          'Check the position of the discharge valve.',
        ),
      ),
      showIfAnswer('true', defineReading('Read the flow', 'm³/h', [25, null], ['36.5', 1.5])),
      SEAL_CHECK,
      defineCheck('Is the bund dry and clear?', 'Find the source before you drain the bund.'),
    ]),
  ],
);

export const BOILER_LOG = buildProcedure(
  {
    code: 'PR-204',
    title: 'Boiler shift log',
    description: 'Steam, feed water and flue gas readings for the boiler log book.',
    schedule: defineSchedule(['02:00', '10:00', '18:00'], [240, 240]),
  },
  [
    defineNode('B-1', 'Boiler front', [
      defineReading(
        'Read the steam pressure',
        'bar',
        [8, 10.5],
        ['9.4', 0.2],
        'Check the firing rate and call the control room.',
      ),
      defineReading(
        'Read the water level',
        '%',
        [40, 70],
        ['55', 3],
        'Blow down the gauge glass and read again. If no level shows, shut down the burner.',
      ),
      defineChoice(
        'Look at the flame',
        ['Blue and steady'],
        ['Yellow tips', 'Pulsing'],
        'Ask for a combustion check today.',
      ),
      defineCheck(
        'Did the low-water cut-off test pass?',
        'Do not leave the boiler unattended. Call the supervisor.',
      ),
    ]),
    defineNode('EC-1', 'Flue', [
      defineReading('Read the flue gas temperature', '°C', [120, 180], ['148', 4]),
      defineReading(
        'Read the stack draught',
        'mbar',
        [-0.5, -0.1],
        ['-0.28', 0.03],
        'Check the position of the damper.',
      ),
    ]),
    defineNode('DA-1', 'Deaerator', [
      defineReading('Read the water temperature', '°C', [102, 108], ['104.8', 0.5]),
    ]),
    defineNode('GM-1', 'Gas train', [defineMeter('Read the gas meter', 'm³', '2714300', 9200)]),
  ],
);

export const COOLING_TOWER_ROUND = buildProcedure(
  {
    code: 'PR-310',
    title: 'Cooling tower',
    description: 'Fans, basin and circulating water.',
    schedule: defineSchedule(['00:00', '08:00', '16:00'], [90, 120]),
  },
  [
    defineNode('CT-1', 'Cell 1 fan deck', TOWER_CELL_TASKS),
    defineNode('CT-2', 'Cell 2 fan deck', TOWER_CELL_TASKS),
    defineNode('CB-1', 'Basin', [
      defineReading('Read the cold water temperature', '°C', [null, 29], ['24.0', 1]),
      defineReading(
        'Measure the conductivity',
        'µS/cm',
        [900, 1800],
        ['1380', 70],
        'Check that the blowdown valve opens.',
      ),
    ]),
    defineNode('P-31', 'P-31 discharge', [
      defineReading('Read the discharge pressure', 'bar', [2.2, 3.4], ['2.8', 0.1]),
    ]),
    defineNode('SF-1', 'Filter', [
      defineReading(
        'Read the differential pressure',
        'bar',
        [null, 0.8],
        ['0.42', 0.06],
        'Start a backwash.',
      ),
    ]),
  ],
);

export const COMPRESSOR_ROUND = buildProcedure(
  {
    code: 'PR-320',
    title: 'Compressed air',
    description: 'Duty compressor, dryer and receiver.',
    schedule: defineSchedule(['04:00', '12:00', '20:00'], [240, 240]),
  },
  [
    defineNode('AC-1', 'Compressor panel', [
      defineChoice('Read the operating state', ['Loaded', 'Unloaded', 'Stopped']),
      showIfAnswer(
        'Loaded',
        defineReading(
          'Read the outlet temperature',
          '°C',
          [70, 100],
          ['86', 2],
          'Check the cooler for dust and the room ventilation.',
        ),
      ),
      defineMeter('Read the running hours', 'h', '31420', 21),
    ]),
    defineNode('AD-1', 'Dryer', [
      defineReading(
        'Read the pressure dew point',
        '°C',
        [null, -30],
        ['-41', 1.5],
        'Check that the towers change over.',
      ),
    ]),
    defineNode('AR-1', 'Receiver', [
      defineReading('Read the air pressure', 'bar', [6.5, 8], ['7.3', 0.15]),
      defineCheck('Does the automatic drain work?', 'Drain the receiver by hand.'),
    ]),
  ],
);
