body {
  position: relative;
}
hgroup {
  display: grid;
  gap: 8px;
}
small {
  color: var(--quietText);
  font-size: 0.875rem;
}
strong {
  font-weight: 600;
}
.actions small {
  margin-bottom: 8px;
  font-size: 0.75rem;
  text-align: center;
}

.back {
  position: absolute;
  top: 6px;
  left: 8px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}
.hero {
  height: 132px;
  margin-block: 8px;
}

#stages {
  display: flex;
  gap: 8px;
  padding: 0;
  list-style: none;
}
#stages li {
  flex: 1;
  color: var(--quietText);
  font-size: 0.75rem;
  font-weight: 600;
}
#stages li::before {
  display: block;
  height: 4px;
  margin-bottom: 4px;
  border-radius: 2px;
  background: var(--accent);
  content: '';
}
#stages [aria-current] {
  color: var(--accentText);
}
#stages [aria-current] ~ li::before {
  background: var(--fieldBorder);
}

.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.points {
  display: grid;
  gap: 16px;
}
.points li,
.choice {
  display: flex;
  gap: 12px;
  text-align: left;
}
.choice {
  align-items: center;
}
.point-text {
  display: grid;
  flex: 1;
}

.viewfinder {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 190px;
  overflow: hidden;
  border-radius: 20px;
  background: var(--accentTint);
  color: var(--accentText);
}
.viewfinder video,
.viewfinder canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
.viewfinder video {
  object-fit: cover;
}
.viewfinder canvas {
  background: var(--backdrop);
  object-fit: contain;
}
.caption {
  position: absolute;
  bottom: 12px;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--scrim);
  color: var(--onScrim);
  font-size: 0.75rem;
  font-weight: 600;
}

.guide {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  container-type: size;
}
.guide svg {
  width: min(88cqw, 120cqh);
  border: 3px solid;
  border-radius: 16px;
  fill: none;
  stroke: currentColor;
  stroke-opacity: 0.45;
  stroke-width: 1.5;
  stroke-linecap: round;
}
.guide [data-guide='selfie'] {
  width: min(68cqw, 62cqh);
  border-radius: 50%;
}
[data-mode='live'] .guide svg {
  color: var(--onScrim);
  box-shadow: 0 0 0 100vmax var(--scrim);
}
[data-mode='live'] [data-guide='selfie'] path {
  display: none;
}
[data-image-kind='selfie'] video {
  transform: scaleX(-1);
}

.upload {
  display: grid;
  align-content: center;
  gap: 12px;
  min-height: 104px;
  font-weight: 600;
  text-align: center;
}
.upload progress {
  width: 100%;
  accent-color: var(--accent);
}

.spinner {
  position: relative;
}
.spinner::after {
  position: absolute;
  inset: -8px;
  border: 3px solid var(--hairline);
  border-top-color: var(--accent);
  border-radius: 50%;
  content: '';
}

@media (prefers-reduced-motion: no-preference) {
  .spinner::after {
    animation: spin 1s linear infinite;
  }
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@media (max-height: 680px) {
  .hero {
    display: none;
  }
  h1 {
    font-size: 1.375rem;
  }
  main,
  section {
    gap: 12px;
  }
  #capture-advice {
    font-size: 0.875rem;
  }
}
