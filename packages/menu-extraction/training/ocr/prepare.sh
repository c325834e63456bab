#!/usr/bin/env bash
# Fills a work directory with the fonts, word lists and frozen backbone that training reads.
# The Debian 12 and npm packages are only unpacked there; nothing is installed on the system.
set -euo pipefail
work_directory=$(realpath "${1:?Usage: prepare.sh WORK_DIRECTORY}")

debian_packages=(
  fonts-adf-accanthis fonts-adf-gillius fonts-adf-romande fonts-allerta fonts-aoyagi-kouzan-t
  fonts-arphic-ukai fonts-arphic-uming fonts-arundina fonts-averia-serif-gwf fonts-baekmuk
  fonts-bebas-neue fonts-breip fonts-cabin fonts-cabinsketch fonts-cmu fonts-comfortaa
  fonts-comic-neue fonts-courier-prime fonts-crosextra-caladea fonts-crosextra-carlito
  fonts-cwtex-yen fonts-cwtex-heib fonts-dancingscript fonts-dejavu-core fonts-dejavu-extra
  fonts-dkg-handwriting fonts-dosis fonts-ebgaramond fonts-freefont-ttf fonts-gfs-didot
  fonts-gfs-neohellenic fonts-humor-sans fonts-ipaexfont-gothic fonts-ipaexfont-mincho
  fonts-kaushanscript fonts-kiloji fonts-klee fonts-kouzan-mouhitsu fonts-lato fonts-league-spartan
  fonts-leckerli-one fonts-liberation2 fonts-linuxlibertine fonts-lobster fonts-lobstertwo
  fonts-lxgw-wenkai fonts-motoya-l-maruberi fonts-mplus fonts-nanum fonts-nanum-extra fonts-noto-cjk
  fonts-noto-core fonts-oldstandard fonts-open-sans fonts-paratype fonts-quicksand fonts-reggae
  fonts-roboto-slab fonts-roboto-unhinted fonts-rocknroll fonts-seto fonts-smiley-sans fonts-texgyre
  fonts-tlwg-garuda-ttf fonts-tlwg-kinnari-ttf fonts-tlwg-laksaman-ttf fonts-tlwg-loma-ttf
  fonts-tlwg-norasi-ttf fonts-tlwg-purisa-ttf fonts-tlwg-sawasdee-ttf fonts-tlwg-umpush-ttf
  fonts-tlwg-waree-ttf fonts-unfonts-core fonts-urw-base35 fonts-vollkorn fonts-woowa-bm
  fonts-wqy-microhei fonts-yanone-kaffeesatz fonts-yusei-magic wamerican wspanish wfrench wngerman
  witalian wportuguese wdutch hunspell-tr hunspell-vi hunspell-ru hunspell-el hunspell-th
  hunspell-ko edict python3-jieba
)
google_fonts=(
  abril-fatface alegreya amatic-sc anton antonio archivo-black bangers barlow barlow-condensed
  bitter bodoni-moda caveat cinzel cormorant-garamond crimson-text dm-serif-display great-vibes
  josefin-sans jost kalam kanit league-gothic libre-baskerville libre-franklin lora mansalva
  marck-script merriweather montserrat nunito oleo-script oswald pacifico patrick-hand
  permanent-marker playfair-display poppins prompt raleway sarabun satisfy sorts-mill-goudy
  source-sans-3 special-elite tenor-sans titillium-web ubuntu zilla-slab
)

mkdir -p "$work_directory"
npx tsx "$(dirname "$0")/exportBackbone.ts" "$work_directory"
cd "$work_directory"
apt-get download "${debian_packages[@]}"
for archive in *.deb; do dpkg --extract "$archive" .; done
npm install --prefix . --no-save --ignore-scripts "${google_fonts[@]/#/@expo-google-fonts/}"
