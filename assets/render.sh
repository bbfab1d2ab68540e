#!/bin/sh
# Renders the PNG files in this directory from glyph.svg. Requires rsvg-convert.
set -eu
cd "$(dirname "$0")"

# Usage: render_image OUTPUT_FILE IMAGE_SIZE_PX GLYPH_SIZE_PX GLYPH_COLOR BACKGROUND_COLOR
render_image() {
  margin_px=$((($2 - $3) / 2))
  sed "s/currentColor/$4/g" glyph.svg |
    rsvg-convert --output "$1" --page-width "$2" --page-height "$2" --width "$3" --height "$3" \
      --left "$margin_px" --top "$margin_px" --background-color "$5"
}

render_image icon.png 1024 640 black white
# A launcher may mask everything outside the central circle of 61 % of the width.
render_image adaptive-icon.png 1024 400 black transparent
# Android masks the splash image to a circle.
render_image splash-light.png 1024 640 black transparent
render_image splash-dark.png 1024 640 white transparent
# Android uses only the alpha channel of a notification icon.
render_image notification-icon.png 96 84 white transparent
