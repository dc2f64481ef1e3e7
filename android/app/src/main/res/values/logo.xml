<resources>
    <!-- src/assets/logo.svg as one even-odd path in a 96 x 96 viewport: monochrome icons use only alpha. -->
    <string name="logo_path" translatable="false">M48 4C36 21 15 39 15 59a33 33 0 0 0 66 0C81 39 60 21 48 4z M28.34 53.13q10.66 -9.4 21.32 0q7.34 6.6 14.68 0a2.5 2.5 0 0 1 3.32 3.74q-10.66 9.4 -21.32 0q-7.34 -6.6 -14.68 0a2.5 2.5 0 0 1 -3.32 -3.74z M28.34 67.13q10.66 -9.4 21.32 0q7.34 6.6 14.68 0a2.5 2.5 0 0 1 3.32 3.74q-10.66 9.4 -21.32 0q-7.34 -6.6 -14.68 0a2.5 2.5 0 0 1 -3.32 -3.74z</string>
</resources>
