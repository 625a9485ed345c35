export function DatePicker ({ mode, value, onChange, label, theme: { colors, fonts, dark, radius } }) {
  const iso = new Date(value).toISOString()
  const parts = { date: iso.slice(0, 10), time: iso.slice(11, 16) }

  function change ({ target }) {
    const { date, time } = { ...parts, [mode]: target.value }
    const picked = Date.parse(`${date}T${time}:00Z`)
    if (!Number.isNaN(picked)) onChange(picked)
  }

  const style = {
    minHeight: 46,
    maxWidth: '100%',
    padding: '0 12px',
    border: `1px solid ${colors.outline}`,
    borderRadius: radius,
    background: 'none',
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: `${fonts.mono.fontSize}px ${fonts.mono.fontFamily}`
  }
  return <input type={mode} aria-label={label} value={parts[mode]} max="9999-12-31" onChange={change} style={style} />
}
