import type { JSX } from 'react';

const STREET_OFFSETS = Array.from(
  { length: 23 },
  (_, index) => index * 60 - 260,
);
const STREETS = STREET_OFFSETS.map(
  offset => `M${offset} -300V1100M-300 ${offset}H1100`,
).join('');
const MAIN_ROADS = 'M160 -300V1100M520 -300V1100M-300 160H1100M-300 400H1100';

const STOPS = [
  { x: 160, y: 520 },
  { x: 340, y: 400 },
  { x: 400, y: 280 },
];

/** A day's route through a made-up town. */
export function RouteArtwork(): JSX.Element {
  return (
    <svg aria-hidden viewBox="0 0 800 800" preserveAspectRatio="xMidYMid slice">
      <g
        transform="rotate(-12 400 400)"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path d={STREETS} stroke="var(--map-road-minor)" strokeWidth={3} />
        <path
          d="M226 166h108v108H226zM586 406h168v108H586zM46 286h108v108H46z"
          fill="var(--map-park)"
        />
        <path
          d="M-200 760C100 560 300 720 520 610S860 640 1000 560"
          stroke="var(--map-water)"
          strokeWidth={56}
        />
        <path d={MAIN_ROADS} stroke="var(--map-road-major)" strokeWidth={10} />
        <path
          d="M160 520V400H400V280H520V160H640"
          stroke="var(--color-accent-text)"
          strokeWidth={7}
        />
        {STOPS.map(({ x, y }) => (
          <circle
            key={x}
            cx={x}
            cy={y}
            r={11}
            fill="var(--color-background)"
            stroke="var(--color-accent-text)"
            strokeWidth={6}
          />
        ))}
        <circle
          cx={640}
          cy={160}
          r={44}
          fill="var(--color-accent)"
          opacity={0.25}
        />
        <circle
          cx={640}
          cy={160}
          r={22}
          fill="var(--color-accent)"
          stroke="var(--color-background)"
          strokeWidth={4}
        />
        <path d="M652 160l-20-9 4 9-4 9z" fill="var(--color-on-accent)" />
      </g>
    </svg>
  );
}
