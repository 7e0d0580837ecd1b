import {type ReactElement, useState} from 'react';

import {nearestParametersSchema} from '@naranhi/core/api/search';
import type {Coordinates} from '@naranhi/core/rules/distance';

import {SEOUL_CITY_HALL} from '../deviceState';

const PRESETS = [
  {label: 'Seoul City Hall', ...SEOUL_CITY_HALL},
  {label: 'Incheon, Michuhol-gu', lat: 37.4496, lng: 126.6741},
  {label: 'Busan, Haeundae-gu', lat: 35.1631, lng: 129.1636},
  {label: 'Jeju City', lat: 33.4996, lng: 126.5312},
  {label: 'Chuncheon (no reviews)', lat: 37.8813, lng: 127.7298},
  {label: 'Jirisan (remote)', lat: 35.337, lng: 127.7306},
];

interface PositionControlProps {
  position: Coordinates;
  onChange: (position: Coordinates) => void;
}

export function PositionControl({position, onChange}: PositionControlProps): ReactElement {
  const [text, setText] = useState(formatCoordinates(position));
  const isValid = parseCoordinates(text) !== undefined;

  function changeText(newText: string): void {
    setText(newText);
    const coordinates = parseCoordinates(newText);
    if (coordinates) onChange(coordinates);
  }

  return (
    <fieldset>
      <legend>GPS position</legend>
      <div className="position">
        <select
          aria-label="Preset position"
          value={PRESETS.map(formatCoordinates).includes(text) ? text : 'custom'}
          onChange={event => changeText(event.target.value)}>
          <option value="custom" hidden>
            Custom
          </option>
          {PRESETS.map(preset => (
            <option key={preset.label} value={formatCoordinates(preset)}>
              {preset.label}
            </option>
          ))}
        </select>
        <input
          aria-label="Latitude, longitude"
          aria-invalid={!isValid}
          value={text}
          onChange={event => changeText(event.target.value)}
        />
      </div>
      <p>
        {isValid
          ? 'The app reads it when you tap its location button.'
          : 'Enter a latitude and a longitude, such as 37.5665, 126.978.'}
      </p>
    </fieldset>
  );
}

function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat}, ${lng}`;
}

function parseCoordinates(text: string): Coordinates | undefined {
  const [lat, lng, ...extraValues] = text.trim().split(/[\s,]+/);
  return extraValues.length === 0 ? nearestParametersSchema.safeParse({lat, lng}).data : undefined;
}
