import type { Priority, ReviewStatus } from '@gaugewalk/domain';

import type { PhotoSubject } from './context';

export interface RequestDefinition {
  title: string;
  description: string;
  priority: Priority;
  review?: { status: ReviewStatus; comment: string };
  photoSubjects?: PhotoSubject[];
}

/** A departure from the normal values in one run. */
export interface Incident {
  procedureCode: string;
  /** 0 is the procedure's latest completed run. */
  runsAgo: number;
  nodeTitle: string;
  /** Without it, the incident applies to every task of the node. */
  prompt?: string;
  /** Null skips the task. */
  value: string | null;
  note?: string;
  photoSubjects?: PhotoSubject[];
  /** The supervisor's comment. */
  acknowledgement?: string;
  correction?: { value: string; reason: string };
  request?: RequestDefinition;
}

const P12_SUCTION = {
  procedureCode: 'PR-101',
  nodeTitle: 'P-12 inlet',
  prompt: 'Read the suction pressure',
};
const P12_BEARING = {
  procedureCode: 'PR-101',
  nodeTitle: 'P-12 motor',
  prompt: 'Measure the drive-end bearing temperature',
};

/** Newest first. The maximum is 80 °C. */
const DRIFTING_BEARING_TEMPERATURES = [
  '76.4',
  '74.9',
  '73.1',
  '71.8',
  '69.7',
  '68.2',
  '66.3',
  '64.9',
];

export const INCIDENTS: Incident[] = [
  ...DRIFTING_BEARING_TEMPERATURES.map((value, runsAgo) => ({ ...P12_BEARING, runsAgo, value })),
  {
    procedureCode: 'PR-101',
    runsAgo: 0,
    nodeTitle: 'P-11 inlet',
    prompt: 'Check the mechanical seal',
    value: 'Dripping',
    note: 'About one drop a second from the seal flange. Drip tray in place.',
    photoSubjects: ['dripping_flange'],
    request: {
      title: 'Seal leaking on feed pump 11',
      description: 'About one drop a second, worse at full flow. Drip tray in place.',
      priority: 'high',
      photoSubjects: ['dripping_flange'],
    },
  },
  {
    ...P12_SUCTION,
    runsAgo: 7,
    value: '54.5',
    note: 'Bypass valve was a quarter open. Closed it and the pressure fell to 45. Control room informed.',
    photoSubjects: ['high_gauge', 'dripping_flange'],
    acknowledgement: 'Valve is now locked closed.',
  },
  {
    ...P12_SUCTION,
    runsAgo: 15,
    value: '35.4',
    correction: { value: '45.4', reason: 'Typing error. The gauge read 45.4.' },
  },
  {
    procedureCode: 'PR-101',
    runsAgo: 11,
    nodeTitle: 'P-11 inlet',
    prompt: 'Read the strainer differential pressure',
    value: '6.2',
    note: 'Basket was full of scale. Changed over and cleaned it.',
    photoSubjects: ['high_gauge'],
    acknowledgement: 'Expected after the tank cleaning.',
  },
  {
    procedureCode: 'PR-101',
    runsAgo: 2,
    nodeTitle: 'P-13 discharge',
    prompt: 'Is the pump running?',
    value: 'false',
  },
  {
    procedureCode: 'PR-101',
    runsAgo: 34,
    nodeTitle: 'P-11 motor',
    prompt: 'Measure the vibration',
    value: '5.3',
    note: 'Rechecked twice. One holding-down bolt is loose.',
    acknowledgement: 'Passed to maintenance.',
    request: {
      title: 'High vibration on feed pump 11 motor',
      description: '5.3 mm/s at the drive end. One holding-down bolt is loose.',
      priority: 'high',
      review: { status: 'done', comment: 'Realigned and bolts torqued. Now 2.2 mm/s.' },
    },
  },
  {
    procedureCode: 'PR-204',
    runsAgo: 4,
    nodeTitle: 'Flue',
    prompt: 'Read the stack draught',
    value: '-0.06',
    note: 'Damper linkage was sticking. Freed it by hand.',
  },
  {
    procedureCode: 'PR-204',
    runsAgo: 19,
    nodeTitle: 'Boiler front',
    prompt: 'Did the low-water cut-off test pass?',
    value: null,
    note: 'Not tested during peak steam demand, as agreed with the control room.',
    acknowledgement: 'Tested on the next round.',
  },
  {
    procedureCode: 'PR-310',
    runsAgo: 13,
    nodeTitle: 'Basin',
    prompt: 'Measure the conductivity',
    value: '1960',
    note: 'Blowdown valve was not opening. Opened the manual bypass.',
    acknowledgement: 'Solenoid replaced.',
  },
  {
    procedureCode: 'PR-320',
    runsAgo: 0,
    nodeTitle: 'Dryer',
    value: null,
    note: 'Out of service for a desiccant change.',
  },
  {
    procedureCode: 'PR-320',
    runsAgo: 0,
    nodeTitle: 'Receiver',
    prompt: 'Read the air pressure',
    value: '6.2',
    note: 'Second compressor failed to load. Started it by hand.',
  },
  {
    procedureCode: 'PR-310',
    runsAgo: 26,
    nodeTitle: 'Cell 2 fan deck',
    value: null,
    note: 'Ice on the ladder. Not safe to climb.',
    acknowledgement: 'Right decision.',
  },
  {
    procedureCode: 'PR-330',
    runsAgo: 9,
    nodeTitle: 'Cold store door',
    prompt: 'Read the room temperature',
    value: '-15.5',
    note: 'Door was left ajar after loading. Back to −19 within the hour.',
    acknowledgement: 'Quality has released the stock.',
  },
];
