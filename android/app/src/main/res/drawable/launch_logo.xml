<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg at 96 dp, centred in the 288 dp of a launch screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/ic_launcher_background"
            android:pathData="M16,0h32a16,16 0,0 1,16 16v32a16,16 0,0 1,-16 16h-32a16,16 0,0 1,-16 -16v-32a16,16 0,0 1,16 -16z" />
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
