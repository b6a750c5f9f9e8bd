import type { Asset } from '@gaugewalk/domain';

import { createDemoId } from '../demo-id';

type AssetRow = [tagCode: string, name: string, type: string, attributes: Asset['attributes']];

const FEED_PUMP = { Model: 'CP 80-250', 'Rated flow': '95 m³/h', 'Motor power': '37 kW' };
const TOWER_CELL = { 'Fan diameter': '3.6 m', 'Motor power': '22 kW' };
const COMPRESSOR = { Design: 'Rotary screw', 'Free air delivery': '9.8 m³/min' };

const ASSET_ROWS_BY_LOCATION: Record<string, AssetRow[]> = {
  'Pump house': [
    ['P-11', 'Feed pump 11', 'Pump', { ...FEED_PUMP, 'Serial number': '0048211' }],
    ['P-12', 'Feed pump 12', 'Pump', { ...FEED_PUMP, 'Serial number': '0048212' }],
    ['VLV-7', 'Bypass valve 7', 'Valve', { Size: 'DN80', 'Normal position': 'Closed' }],
    ['VLV-8', 'Isolation valve 8', 'Valve', { Size: 'DN100', 'Normal position': 'Open' }],
    ['VP-21', 'Vacuum pump 21', 'Pump', { Design: 'Liquid ring', 'Motor power': '11 kW' }],
  ],
  'Tank farm': [
    ['P-13', 'Transfer pump 13', 'Pump', { Model: 'CP 50-200', 'Rated flow': '40 m³/h' }],
    ['TK-1', 'Raw water tank', 'Tank', { Capacity: '400 m³', Material: 'Coated steel' }],
    ['TK-2', 'Caustic tank', 'Tank', { Capacity: '25 m³', Contents: 'NaOH 30%' }],
    ['TK-3', 'Diesel tank', 'Tank', { Capacity: '20 m³', Design: 'Double wall' }],
  ],
  'Boiler house': [
    ['B-1', 'Steam boiler 1', 'Boiler', { Capacity: '8 t/h', 'Safety valve': '12 bar' }],
    ['B-2', 'Standby boiler 2', 'Boiler', { Capacity: '5 t/h', 'Safety valve': '12 bar' }],
    ['DA-1', 'Deaerator', 'Tank', { Capacity: '12 m³', 'Design pressure': '0.5 bar' }],
    ['EC-1', 'Economiser', 'Heat exchanger', { Duty: '310 kW' }],
    ['GM-1', 'Gas meter', 'Meter', { Size: 'G250', Fuel: 'Natural gas' }],
  ],
  'Cooling yard': [
    ['CT-1', 'Cooling tower cell 1', 'Cooling tower', TOWER_CELL],
    ['CT-2', 'Cooling tower cell 2', 'Cooling tower', TOWER_CELL],
    ['CB-1', 'Tower basin', 'Tank', { Capacity: '90 m³' }],
    ['P-31', 'Circulation pump 31', 'Pump', { 'Rated flow': '420 m³/h' }],
    ['SF-1', 'Side-stream filter', 'Filter', { Media: 'Sand', 'Rated flow': '20 m³/h' }],
  ],
  'Compressor room': [
    ['AC-1', 'Air compressor 1', 'Compressor', COMPRESSOR],
    ['AC-2', 'Air compressor 2', 'Compressor', COMPRESSOR],
    ['AD-1', 'Air dryer', 'Dryer', { Design: 'Desiccant, twin tower' }],
    ['AR-1', 'Air receiver', 'Tank', { Capacity: '3,000 L', 'Safety valve': '11 bar' }],
  ],
  'Generator room': [
    ['G-1', 'Standby generator', 'Generator', { Rating: '800 kVA', Fuel: 'Diesel' }],
    ['BT-1', 'Starter battery', 'Battery', { Voltage: '24 V', Capacity: '200 Ah' }],
  ],
  Substation: [
    ['TX-1', 'Main transformer', 'Transformer', { Rating: '2,500 kVA', Ratio: '11 kV / 400 V' }],
    ['SG-1', 'Main switchboard', 'Switchgear', { 'Busbar rating': '4,000 A' }],
    ['UPS-1', 'Control room UPS', 'Battery', { Rating: '30 kVA', Autonomy: '45 min' }],
    ['EM-1', 'Electricity meter', 'Meter', { 'Accuracy class': '0.5S' }],
  ],
  'Fire station': [
    ['FP-1', 'Diesel fire pump', 'Fire pump', { 'Rated flow': '1,000 gpm', Head: '125 psi' }],
    ['FP-2', 'Jockey pump', 'Fire pump', { 'Cut-in': '135 psi', 'Cut-out': '145 psi' }],
    ['TK-4', 'Fire water tank', 'Tank', { Capacity: '600 m³' }],
  ],
  'Chiller plant': [
    ['CH-1', 'Glycol chiller', 'Chiller', { Capacity: '450 kW', Refrigerant: 'R-513A' }],
    ['CR-1', 'Cold store', 'Freezer', { Volume: '320 m³', Setpoint: '−21 °C' }],
    ['AHU-1', 'Air handling unit', 'Fan', { Airflow: '18,000 m³/h' }],
  ],
  'Water treatment': [
    ['WS-1', 'Water softener', 'Filter', { 'Resin volume': '600 L' }],
    ['RO-1', 'Reverse osmosis unit', 'Filter', { Capacity: '10 m³/h', Recovery: '75%' }],
    ['WM-1', 'Town water meter', 'Meter', { Size: 'DN100' }],
    ['EW-1', 'Eyewash station', 'Safety equipment', { Supply: 'Tempered mains water' }],
    ['EF-1', 'Effluent pit', 'Tank', { Capacity: '60 m³', Outfall: 'Town sewer' }],
  ],
};

export function createAssetId(tagCode: string): string {
  return createDemoId('asset', tagCode);
}

export const DEMO_ASSETS: Asset[] = Object.entries(ASSET_ROWS_BY_LOCATION).flatMap(
  ([location, rows]) =>
    rows.map(([tag_code, name, type, attributes]) => ({
      id: createAssetId(tag_code),
      tag_code,
      name,
      type,
      location,
      attributes,
      retired: false,
    })),
);
