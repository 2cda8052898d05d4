UNFOLD = {"SITE_TITLE": "Tributary", "SITE_HEADER": "Tributary"}
