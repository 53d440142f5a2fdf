.spinner {
  width: 44px;
  height: 44px;
  border: 4px solid var(--primary-container);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: rotate 1s linear infinite;
}
.is-busy {
  cursor: progress;
}
.is-busy main {
  pointer-events: none;
}
.is-busy::before {
  content: '';
  position: fixed;
  z-index: 1;
  inset: 0 0 auto;
  height: 4px;
  background: #ffb870;
  transform-origin: left;
  animation: grow 8s cubic-bezier(0.1, 0.8, 0.2, 1) 150ms both;
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
@keyframes grow {
  from {
    scale: 0 1;
  }
  to {
    scale: 0.95 1;
  }
}
