#!/bin/sh
# Renders the committed PNG icons from assets/*.svg. It needs Chromium and ImageMagick.
# Android's vector drawables take the same path from res/values/arch.xml.
set -eu
cd "$(dirname "$0")/.."
layers=build/icons
catalogue=ios/Hudur/Images.xcassets
mkdir -p "$layers"

for name in arch icon-background; do
  "${CHROMIUM_PATH:-chromium}" --headless --no-sandbox --default-background-color=00000000 \
    --window-size=1280,1280 --screenshot="$layers/$name.png" "assets/$name.svg"
  convert "$layers/$name.png" -crop 1024x1024+0+0 +repage "PNG32:$layers/$name.png"
done

# The App Store refuses an icon that has an alpha channel.
icon=$catalogue/AppIcon.appiconset/light.png
convert "$layers/icon-background.png" "$layers/arch.png" -composite -alpha off -strip "PNG24:$icon"
convert "$layers/arch.png" -fill '#A5B4FC' -colorize 100 -strip "PNG32:$catalogue/AppIcon.appiconset/dark.png"
convert "$layers/arch.png" -background black -flatten -strip "PNG24:$catalogue/AppIcon.appiconset/tinted.png"
for scale in 2 3; do
  convert "$layers/arch.png" -resize $((180 * scale)) -strip "PNG32:$catalogue/SplashScreenLogo.imageset/logo@${scale}x.png"
done

# Android 7 has no adaptive icons.
convert "$icon" \( -size 1024x1024 xc:none -draw 'circle 512,512 512,8' \) -alpha set -compose DstIn -composite \
  -resize 192 -strip PNG32:android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png
