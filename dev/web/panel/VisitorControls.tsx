import { useEffect, useId, useState, type ReactElement } from 'react';
import { bearingBetween, offsetBy, type LatLng } from '../../../src/domain/geo';
import { pointAhead } from '../../standins/location';
import { fetchJson } from '../fetchJson';
import { useCondition, usePhone } from '../phone/hooks';
import { LANDMARKS_PATH, type Landmark } from '../setup';
import { Slider, Switch } from './controls';
import { SiteSketch } from './SiteSketch';

const MAX_SUGGESTIONS = 20;
const COORDINATES = /^(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)$/;

function readCoordinates(text: string): LatLng | undefined {
  const [, lat, lng] = COORDINATES.exec(text)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

/** Puts the visitor at, or turns them to, a named place or typed coordinates. */
function Destination({ landmarks }: { landmarks: Landmark[] }): ReactElement {
  const phone = usePhone();
  const position = useCondition('position');
  const listId = useId();
  const [text, setText] = useState('');
  const typed = text.trim().toLowerCase();
  const matches = landmarks.filter(
    ({ name }) => typed && name.toLowerCase().includes(typed),
  );
  const target: LatLng | undefined =
    readCoordinates(typed) ??
    matches.find(({ name }) => name.length === typed.length) ??
    matches[0];
  return (
    <div className="buttons">
      <input
        type="text"
        aria-label="Place or coordinates"
        placeholder={`Name, or ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`}
        list={listId}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <datalist id={listId}>
        {matches.slice(0, MAX_SUGGESTIONS).map(({ name }, index) => (
          <option key={index} value={name} />
        ))}
      </datalist>
      <button
        disabled={!target}
        onClick={() => phone.set({ position: target })}
      >
        Go
      </button>
      <button
        disabled={!target}
        onClick={() => phone.set({ heading: bearingBetween(position, target) })}
      >
        Face
      </button>
    </div>
  );
}

export function VisitorControls(): ReactElement {
  const phone = usePhone();
  const { siteCentre } = phone.setup;
  const [landmarks, setLandmarks] = useState<Landmark[]>([]);
  useEffect(() => {
    // Without the names, the sketch and typed coordinates still work.
    fetchJson<Landmark[]>(LANDMARKS_PATH).then(setLandmarks, () => {});
  }, []);
  const moveTo = (position: LatLng): void => phone.set({ position });
  return (
    <>
      <SiteSketch places={landmarks} />
      <Destination landmarks={landmarks} />
      <div className="buttons">
        <button onClick={() => moveTo(siteCentre)}>Site centre</button>
        <button onClick={() => moveTo(offsetBy(siteCentre, 0, -8000))}>
          8 km away
        </button>
        <button onClick={() => moveTo(pointAhead(phone.conditions.value, 10))}>
          Step 10 m
        </button>
      </div>
      <Slider label="Heading" name="heading" max={359} unit="°" />
      <Slider label="Phone tilt" name="pitch" max={90} unit="°" />
      <Switch label="Walk straight on" name="walking" />
    </>
  );
}
