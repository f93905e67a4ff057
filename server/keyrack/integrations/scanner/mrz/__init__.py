"""Reads the machine-readable zone (MRZ, ICAO 9303) of passports and identity cards."""

import os

# OpenBLAS reads this when NumPy is imported. Its default, one thread per core, would take the
# cores that serve other requests.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
