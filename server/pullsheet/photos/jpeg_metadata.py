"""Removes metadata from a JPEG without recompressing it."""

import re

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = 0xDA
# The frame header, the Huffman and quantization tables, the restart interval, and the JFIF and
# Adobe segments, which define the colour encoding. EXIF, XMP, IPTC and comments are not kept.
KEPT_MARKERS = frozenset({0xC0, 0xC1, 0xC4, 0xDB, 0xDD, 0xE0, 0xEE, START_OF_SCAN})
METADATA_MARKERS = frozenset({*range(0xE0, 0xF0), 0xFE}) - KEPT_MARKERS
# Inside a scan, 0xFF is followed only by a stuffed zero or a restart marker.
END_OF_SCAN_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7]")


def strip_jpeg_metadata(jpeg: bytes) -> bytes | None:
    """Return the first image of `jpeg` alone, or None unless it is one plain baseline scan.

    Trailing data is dropped too: a phone's depth map or motion clip has its own location.
    """
    segments = [START_OF_IMAGE]
    offset = len(START_OF_IMAGE)
    marker = None
    while marker != START_OF_SCAN:
        header = jpeg[offset : offset + 4]
        if len(header) < 4 or header[0] != 0xFF:
            return None
        marker = header[1]
        segment_end = offset + 2 + int.from_bytes(header[2:])
        if marker in KEPT_MARKERS:
            segments.append(jpeg[offset:segment_end])
        elif marker not in METADATA_MARKERS:
            return None
        offset = segment_end
    end_of_scan = END_OF_SCAN_PATTERN.search(jpeg, offset)
    if end_of_scan is None or end_of_scan[0] != END_OF_IMAGE:
        return None
    return b"".join([*segments, memoryview(jpeg)[offset : end_of_scan.end()]])
