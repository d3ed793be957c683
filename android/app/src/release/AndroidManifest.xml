<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <!-- ML Kit's dependencies declare it in order to upload usage metrics. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
