.panel {
  position: absolute;
  inset: auto 0 0;
}

.panel-handle {
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: panel-in cubic-bezier(0.16, 1, 0.3, 1);
    transition: translate ease-out;
  }
}

/* From part of the way, so that its first frame already shows it. */
@keyframes panel-in {
  from {
    transform: translateY(50%);
  }
}
