import pypdfium2
import zxingcpp

POINTS_PER_MILLIMETRE = 72 / 25.4


def read_pages(content):
    """Return each page's text with its white space collapsed."""
    return [
        " ".join(page.get_textpage().get_text_range().split())
        for page in pypdfium2.PdfDocument(content)
    ]


def read_text(content):
    return " ".join(read_pages(content))


def count_images(content):
    return sum(
        isinstance(page_object, pypdfium2.PdfImage)
        for page in pypdfium2.PdfDocument(content)
        for page_object in page.get_objects()
    )


def decode_qr_codes(content, page_index=0):
    """Return each code's text and its (left, top, right, bottom) in millimetres, at 200 dpi."""
    scale = 200 / 72
    image = pypdfium2.PdfDocument(content)[page_index].render(scale=scale).to_pil()
    codes = {}
    for code in zxingcpp.read_barcodes(image):
        top_left, bottom_right = code.position.top_left, code.position.bottom_right
        pixels = (top_left.x, top_left.y, bottom_right.x, bottom_right.y)
        codes[code.text] = tuple(value / scale / POINTS_PER_MILLIMETRE for value in pixels)
    return codes
