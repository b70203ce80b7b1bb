package clinic

import (
	"crypto/rand"
	mathrand "math/rand/v2"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// codeAlphabet has 32 characters, and omits 0, O, 1 and I, which readers confuse.
	codeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength   = 6

	minPrefixLength   = 2
	maxPrefixLength   = 4
	randomPrefixCount = 30
)

// generateCode returns an invite code or a lab code with 30 random bits.
func generateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}

// normalizeCode accepts a code in any case, with spaces or hyphens.
func normalizeCode(code string) string {
	return strings.ToUpper(strings.Join(strings.Fields(strings.ReplaceAll(code, "-", " ")), ""))
}

// listPrefixCandidates returns order prefixes for a clinic name, the most recognizable first:
// its initials, its leading letters, and then random letters after its first.
func listPrefixCandidates(name string) []string {
	words := splitASCIIWords(name)
	var initials string
	for _, word := range words {
		initials += word[:1]
	}
	var candidates []string
	for _, letters := range []string{initials, strings.Join(words, "")} {
		for length := minPrefixLength; length <= min(len(letters), maxPrefixLength); length++ {
			candidates = append(candidates, letters[:length])
		}
	}
	for range randomPrefixCount {
		candidate := initials[:min(len(initials), 1)]
		for len(candidate) < maxPrefixLength {
			candidate += string('A' + mathrand.Int32N(26))
		}
		candidates = append(candidates, candidate)
	}
	return candidates
}

// splitASCIIWords returns the runs of A-Z in name, after upper-casing it and removing accents and apostrophes.
func splitASCIIWords(name string) []string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || character == '\'' || character == '’' {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFD.String(name))
	return strings.FieldsFunc(unaccented, func(character rune) bool { return character < 'A' || character > 'Z' })
}
