.queue-grid {
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(auto-fill, minmax(min(26rem, 100%), 1fr));
}

.queue-count {
  font-size: 2.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1;
}

td.field-show_amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
