{# Outlines on a 24 × 24 grid. #}
{% set PATHS = {
  "alert": "M12 4 2.5 20h19zM12 10v5M12 17.5v.01",
  "arrow-left": "M20 12H5M11 5l-7 7 7 7",
  "bed": "M3 6v13M3 16h18v3M21 16v-4a3 3 0 0 0-3-3h-7v7M7 12v.01",
  "calendar": "M4 6h16v14H4zM4 10h16M8 3v4M16 3v4",
  "check": "m5 12.5 4.5 4.5L19 7.5",
  "chevron-down": "m7 10 5 5 5-5",
  "chevron-right": "m10 7 5 5-5 5",
  "clock": "M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0M12 7v5l3.5 2",
  "close": "m6 6 12 12M18 6 6 18",
  "file": "M6 3h8l5 5v13H6zM14 3v5h5M9 13h7M9 17h5",
  "globe": "M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18",
  "hourglass": "M6 3h12M6 21h12M8 3v4l8 10v4M16 3v4L8 17v4",
  "info": "M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0M12 11v5M12 8v.01",
  "lock": "M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4",
  "mail": "M3 5h18v14H3zM3 6l9 7 9-7",
  "people": "M6 8a3 3 0 1 0 6 0 3 3 0 0 0-6 0M3 19c0-6 12-6 12 0zM15 5a3 3 0 0 1 0 6M18 14.5c2 1 3 2.5 3 4.5h-3",
  "phone": "M4 4h4l2 5-2.5 1.5a12 12 0 0 0 6 6L15 14l5 2v4C11 20 4 13 4 4",
  "pin": "M12 21C3 11 5 3 12 3s9 8 0 18M9.5 9.5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 0 0-5 0",
} %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ PATHS[name] }}"/></svg>
{%- endmacro %}
