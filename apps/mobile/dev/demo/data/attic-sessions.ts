import { createEditStep, createReadStep, createTextStep } from '../sessions/script';
import type { SampleSession } from '../sessions/start-sample-session';

const sensorReadings: SampleSession = {
  repoName: 'home-sensors',
  model: 'haiku',
  prompt: 'The humidity sensor sometimes reports 0. Drop those readings.',
  ageMinutes: 260,
  fields: { title: 'Drop false humidity readings', status: 'stopped', contextUsedPct: 8 },
  pastSteps: [
    createReadStep('sensors/humidity.py', 'def read_humidity():\n    return sensor.read()'),
    createEditStep('sensors/humidity.py', 14, [
      ' def read_humidity():',
      '-    return sensor.read()',
      '+    value = sensor.read()',
      '+    return value if 0 < value <= 100 else None',
    ]),
    createTextStep('Readings outside the valid range are now dropped. Next I will check the callers.'),
  ],
  finalEvent: { code: 'session_stopped', message: 'The session was stopped.' },
};

export const ATTIC_SESSIONS = [sensorReadings];
