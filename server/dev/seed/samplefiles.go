package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"
	"sync"

	"hudur.app/server/internal/factory"
)

// getPagePhotos returns two JPEGs of a ruled page with pen strokes that spell nothing.
var getPagePhotos = sync.OnceValue(func() [][]byte {
	return [][]byte{drawPagePhoto(11), drawPagePhoto(7)}
})

func drawPagePhoto(writtenLineCount int) []byte {
	const width, height, lineHeight, marginX = 900, 1200, 84, 800
	page := image.NewRGBA(image.Rect(0, 0, width, height))
	fillPageArea(page, page.Bounds(), color.RGBA{251, 247, 234, 255})
	fillPageArea(page, image.Rect(marginX, 0, marginX+3, height), color.RGBA{235, 170, 170, 255})
	random := rand.New(rand.NewPCG(1, uint64(writtenLineCount)))
	for lineIndex := range height / lineHeight {
		baselineY := (lineIndex + 2) * lineHeight
		fillPageArea(page, image.Rect(0, baselineY, width, baselineY+3), color.RGBA{196, 211, 235, 255})
		for wordX := marginX - 30; wordX > 200 && lineIndex < writtenLineCount; {
			wordWidth := 60 + random.IntN(100)
			drawPenStroke(page, image.Pt(wordX, baselineY-8), wordWidth, random.Float64()*math.Pi)
			wordX -= wordWidth + 36
		}
	}
	return factory.EncodeJPEG(page, 70)
}

// drawPenStroke draws joined loops of varying height, leftwards from start.
func drawPenStroke(page *image.RGBA, start image.Point, width int, phase float64) {
	for distance := 0.0; distance < float64(width); distance += 0.2 {
		loopHeight := 13 + 9*math.Sin(distance/17+phase)
		x, y := start.X-int(distance+9*math.Sin(distance/4)), start.Y-int(loopHeight*(1-math.Cos(distance/4)))
		fillPageArea(page, image.Rect(x, y, x+4, y+4), color.RGBA{44, 58, 120, 255})
	}
}

func fillPageArea(page *image.RGBA, area image.Rectangle, fill color.Color) {
	draw.Draw(page, area, image.NewUniform(fill), image.Point{}, draw.Src)
}

// buildSamplePDF returns a one-page PDF that shows heading, which must be ASCII with no parentheses.
func buildSamplePDF(heading string) []byte {
	content := fmt.Sprintf("BT /F1 24 Tf 72 740 Td (%s) Tj ET", heading)
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	document, offsetTable := bytes.NewBufferString("%PDF-1.4\n"), bytes.NewBufferString("xref\n0 6\n0000000000 65535 f \n")
	for index, object := range objects {
		fmt.Fprintf(offsetTable, "%010d 00000 n \n", document.Len())
		fmt.Fprintf(document, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(document, "%strailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", offsetTable, document.Len())
	return document.Bytes()
}
