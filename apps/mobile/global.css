@import "tailwindcss" source(none);
@import "uniwind";

@source "./components";
@source "./navigation";
@source "./screens";
@source "./create-app.tsx";

@theme {
  /* Each weight of a bundled font is its own family, so `font-bold` selects a family. */
  --font-weight-*: initial;
  --font-sans: "Inter_400Regular";
  --font-normal: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";

  --radius-xl: 14px;
  --radius-3xl: 24px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-foreground: #171717;
      --color-card: #ffffff;
      --color-muted: #f4f4f4;
      --color-muted-foreground: #666666;
      --color-border: #e5e5e5;
      --color-input: #d4d4d4;
      --color-success: #22c55e;
      --color-success-soft: #def6e7;
      --color-success-text: #166534;
      --color-warning: #f59e0b;
      --color-warning-soft: #fef0da;
      --color-warning-text: #92400e;
      --color-info: #3b82f6;
      --color-info-soft: #e2ecfe;
      --color-info-text: #1d4ed8;
      --color-danger: #ef4444;
      --color-danger-soft: #fde3e3;
      --color-danger-text: #b91c1c;
      --color-map-water: #cfe0ee;
      --color-map-land: #f1efe3;
      --color-map-power: #9333ea;
      --color-map-exclusion: #5c3a1e;
    }

    @variant dark {
      --color-background: #121212;
      --color-foreground: #fafafa;
      --color-card: #1c1c1c;
      --color-muted: #2a2a2a;
      --color-muted-foreground: #a3a3a3;
      --color-border: #333333;
      --color-input: #444444;
      --color-success: #22c55e;
      --color-success-soft: #142d1d;
      --color-success-text: #4ade80;
      --color-warning: #f59e0b;
      --color-warning-soft: #342711;
      --color-warning-text: #fbbf24;
      --color-info: #3b82f6;
      --color-info-soft: #182334;
      --color-info-text: #60a5fa;
      --color-danger: #ef4444;
      --color-danger-soft: #331a1a;
      --color-danger-text: #f87171;
      --color-map-water: #16222e;
      --color-map-land: #1b1e1b;
      --color-map-power: #c084fc;
      --color-map-exclusion: #ecd9b8;
    }
  }
}
