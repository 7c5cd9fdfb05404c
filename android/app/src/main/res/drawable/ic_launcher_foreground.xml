<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/assets/logo.svg, scaled to the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M13,20h38M13,31h38"
            android:strokeAlpha="0.38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:pathData="M16,44h30M37.6,42V13"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <group android:pivotX="31" android:pivotY="44" android:rotation="-22">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M22.6,44a8.4,6.2 0,1 0,16.8 0a8.4,6.2 0,1 0,-16.8 0z" />
        </group>
    </group>
</vector>
