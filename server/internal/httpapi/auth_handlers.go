package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"trimline/server/api"
	"trimline/server/internal/auth"
)

func (s *server) register(c fiber.Ctx) error {
	request, err := decodeBody[api.RegisterRequest](c)
	if err != nil {
		return err
	}
	registration := auth.Registration{Email: request.Email, Password: request.Password, DisplayName: request.DisplayName}
	signIn, err := s.Auth.Register(c.Context(), registration, auth.Device{Name: request.DeviceName, Address: c.IP()})
	if err != nil {
		return err
	}
	return s.sendSession(c.Status(fiber.StatusCreated), signIn)
}

func (s *server) login(c fiber.Ctx) error {
	request, err := decodeBody[api.LoginRequest](c)
	if err != nil {
		return err
	}
	signIn, err := s.Auth.Login(c.Context(), request.Email, request.Password, auth.Device{Name: request.DeviceName, Address: c.IP()})
	if err != nil {
		return err
	}
	return s.sendSession(c, signIn)
}

func (s *server) createAppleNonce(c fiber.Ctx) error {
	nonce, err := s.Auth.CreateAppleNonce(c.Context(), c.IP())
	if err != nil {
		return err
	}
	return c.JSON(api.AppleNonce{Nonce: nonce})
}

func (s *server) loginWithApple(c fiber.Ctx) error {
	request, err := decodeBody[api.AppleLoginRequest](c)
	if err != nil {
		return err
	}
	credential := auth.AppleCredential{
		IdentityToken:     request.IdentityToken,
		AuthorizationCode: request.AuthorizationCode,
		Nonce:             request.Nonce,
		DisplayName:       request.DisplayName,
	}
	signIn, err := s.Auth.LoginWithApple(c.Context(), credential, auth.Device{Name: request.DeviceName, Address: c.IP()})
	if err != nil {
		return err
	}
	return s.sendSession(c, signIn)
}

func (s *server) refreshTokens(c fiber.Ctx) error {
	request, err := decodeBody[api.RefreshTokenRequest](c)
	if err != nil {
		return err
	}
	tokens, err := s.Auth.Refresh(c.Context(), request.RefreshToken)
	if err != nil {
		return err
	}
	return c.JSON(api.TokenPair{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken})
}

func (s *server) logout(c fiber.Ctx) error {
	request, err := decodeBody[api.RefreshTokenRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Auth.Logout(c.Context(), request.RefreshToken))
}

func (s *server) requestPasswordReset(c fiber.Ctx) error {
	request, err := decodeBody[api.EmailRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Auth.RequestPasswordReset(c.Context(), request.Email, c.IP()))
}

func (s *server) confirmPasswordReset(c fiber.Ctx) error {
	request, err := decodeBody[api.PasswordResetRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Auth.ResetPassword(c.Context(), request.Email, request.Code, request.Password, c.IP()))
}

func (s *server) sendSession(c fiber.Ctx, signIn auth.SignIn) error {
	account, err := s.readAccount(c.Context(), signIn.SessionID)
	if err != nil {
		return err
	}
	return c.JSON(api.Session{AccessToken: signIn.AccessToken, RefreshToken: signIn.RefreshToken, Account: account})
}
